import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import { GiveawayCaption } from './GiveawayCaption';

const toneByStatus: Record<Schemas['GiveawayStatus'], Tone> = {
  open: 'primary',
  drawing: 'warning',
  drawn: 'neutral',
  cancelled: 'danger',
};

interface GiveawayRowProps {
  giveaway: Schemas['GiveawaySummary'];
  /** Actions below the row. */
  children?: ReactNode;
}

function OutcomeChip({ giveaway }: GiveawayRowProps): ReactElement {
  const { t } = useTranslation('giveaways');
  const { status, winnerTicketIndex: index, ownTicketIndexes } = giveaway;
  if (index === null) return <Chip tone={toneByStatus[status]} label={t(`statuses.${status}`)} />;
  return ownTicketIndexes.includes(index) ? (
    <Chip tone="primary" icon={Trophy} label={t('winner.you')} />
  ) : (
    <Chip tone="rank" icon={Trophy} label={t('winner.ticket', { index })} />
  );
}

export function GiveawayRow({ giveaway, children }: GiveawayRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card className="gap-3 p-3">
      <Touchable
        label={giveaway.title}
        onPress={() => navigation.navigate('GiveawayDetail', { giveawayId: giveaway.id })}
        className="flex-row items-center gap-3"
      >
        <RemotePhoto photo={giveaway.image} size="thumbnail" className="size-20 rounded-inner" />
        <View className="flex-1 items-start gap-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {giveaway.title}
          </Text>
          <GiveawayCaption giveaway={giveaway} />
          <OutcomeChip giveaway={giveaway} />
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
