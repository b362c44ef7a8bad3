import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

const NOTCH_CLASS_NAME = 'absolute size-3 rounded-full bg-background';

function IssuedTicket({ index }: { index: number }): ReactElement {
  return (
    <View className="min-h-12 grow items-center justify-center overflow-hidden rounded-field bg-primary px-2">
      <View className={`${NOTCH_CLASS_NAME} -left-1.5`} />
      <View className={`${NOTCH_CLASS_NAME} -right-1.5`} />
      <Text variant="button" color="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
        #{index}
      </Text>
    </View>
  );
}

function EmptySlot(): ReactElement {
  return (
    <View className="min-h-12 grow items-center justify-center rounded-field border border-dashed border-text-muted opacity-50">
      <Icon icon={Ticket} size={18} color="textMuted" />
    </View>
  );
}

/** The member's tickets, followed by an empty slot for each bonus ticket still to claim. */
export function OwnTicketSlots({
  giveaway: { ownTicketIndexes, bonusTasks },
}: {
  giveaway: Schemas['GiveawayDetail'];
}): ReactElement {
  const { t } = useTranslation('giveaways');
  const unclaimedTasks = bonusTasks.filter(task => task.status !== 'claimed');
  return (
    <View
      accessible
      aria-label={t('ownTicketList', { indexes: ownTicketIndexes.join(', ') })}
      className="flex-row gap-2"
    >
      {ownTicketIndexes.map(index => (
        <View key={index} className="flex-1">
          <IssuedTicket index={index} />
        </View>
      ))}
      {unclaimedTasks.map(({ source }) => (
        <View key={source} className="flex-1">
          <EmptySlot />
        </View>
      ))}
    </View>
  );
}
