import { useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { CARD_CLASS_NAME } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';
import { TimeLeftChip } from '@/components/TimeLeftChip';
import { Touchable } from '@/components/Touchable';
import { formatGiveawayCaption, GiveawayCaption } from './GiveawayCaption';
import { PrizeLine } from './PrizeLine';

export function OpenGiveawayCard({
  giveaway,
}: {
  giveaway: Schemas['GiveawaySummary'];
}): ReactElement {
  const { t } = useTranslation('giveaways');
  const navigation = useNavigation();
  const ownTicketCount = giveaway.ownTicketIndexes.length;

  return (
    <Touchable
      label={giveaway.title}
      aria-valuetext={`${giveaway.prize}, ${formatGiveawayCaption(giveaway)}`}
      onPress={() => navigation.navigate('GiveawayDetail', { giveawayId: giveaway.id })}
      className={CARD_CLASS_NAME}
    >
      <RemotePhoto photo={giveaway.image} size="full" className="aspect-[3/2]">
        <View className="flex-row justify-between gap-2 p-3">
          {ownTicketCount > 0 ? (
            <Chip
              tone="primary"
              icon={Ticket}
              label={t('ownTicketCount', { count: ownTicketCount })}
            />
          ) : (
            <Chip tone="overlay" label={t('free')} />
          )}
          <TimeLeftChip deadline={giveaway.endsAt} />
        </View>
      </RemotePhoto>
      <View className="gap-1 px-3.5 py-3">
        <Text variant="subheading" numberOfLines={2}>
          {giveaway.title}
        </Text>
        <GiveawayCaption giveaway={giveaway} />
        <View className="mt-2 border-t border-border pt-2.5">
          <PrizeLine prize={giveaway.prize} />
        </View>
      </View>
    </Touchable>
  );
}
