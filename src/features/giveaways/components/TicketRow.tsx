import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { TicketOwner } from './TicketOwner';

interface TicketRowProps {
  ticket: Schemas['Ticket'];
  isOwn: boolean;
  isWinner: boolean;
}

export function TicketRow({ ticket, isOwn, isWinner }: TicketRowProps): ReactElement {
  const { t } = useTranslation('giveaways');
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" color={isWinner ? 'rank' : 'textMuted'} className="min-w-11">
        #{ticket.index}
      </Text>
      <TicketOwner
        member={ticket.member}
        avatarSize={36}
        renderName={name => (
          <Text
            variant="bodyStrong"
            color={ticket.member ? 'text' : 'textMuted'}
            numberOfLines={1}
            className="flex-1"
          >
            {name}
          </Text>
        )}
      />
      {isWinner && <Chip tone="rank" icon={Trophy} label={t('tickets.winner')} />}
      {isOwn && !isWinner && <Chip tone="primary" label={t('tickets.own')} />}
    </View>
  );
}
