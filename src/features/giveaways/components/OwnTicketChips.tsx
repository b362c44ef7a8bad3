import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';

export function OwnTicketChips({
  giveaway: { ownTicketIndexes, winnerTicketIndex },
}: {
  giveaway: Schemas['GiveawaySummary'];
}): ReactElement | null {
  const { t } = useTranslation('giveaways');
  if (ownTicketIndexes.length === 0) return null;
  return (
    <View
      accessible
      aria-label={t('ownTicketList', { indexes: ownTicketIndexes.join(', ') })}
      className="flex-row flex-wrap gap-1.5"
    >
      {ownTicketIndexes.map(index => (
        <Chip
          key={index}
          icon={Ticket}
          label={`#${index}`}
          tone={index === winnerTicketIndex ? 'primary' : 'neutral'}
        />
      ))}
    </View>
  );
}
