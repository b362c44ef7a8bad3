import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { Touchable } from '@/components/Touchable';
import { i18n } from '@/i18n/i18n';
import { formatGiveawayCaption, GiveawayCaption } from './GiveawayCaption';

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

function getOutcomeChip({
  status,
  winnerTicketIndex: index,
  ownTicketIndexes,
}: Schemas['GiveawaySummary']): ComponentProps<typeof Chip> {
  if (index === null)
    return { tone: toneByStatus[status], label: i18n.t(`giveaways:statuses.${status}`) };
  return ownTicketIndexes.includes(index)
    ? { tone: 'primary', icon: Trophy, label: i18n.t('giveaways:winner.you') }
    : { tone: 'rank', icon: Trophy, label: i18n.t('giveaways:winner.ticket', { index }) };
}

export function GiveawayRow({ giveaway, children }: GiveawayRowProps): ReactElement {
  const navigation = useNavigation();
  const outcomeChip = getOutcomeChip(giveaway);
  return (
    <Card className="gap-3 p-3">
      <Touchable
        label={giveaway.title}
        aria-valuetext={`${outcomeChip.label}, ${formatGiveawayCaption(giveaway)}`}
        onPress={() => navigation.navigate('GiveawayDetail', { giveawayId: giveaway.id })}
        className="flex-row items-center gap-3"
      >
        <RemotePhoto photo={giveaway.image} size="thumbnail" className="size-20 rounded-inner" />
        <View className="flex-1 items-start gap-1">
          <Text variant="bodyStrong" numberOfLines={2}>
            {giveaway.title}
          </Text>
          <GiveawayCaption giveaway={giveaway} />
          <Chip {...outcomeChip} />
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
