import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useGiveaway, useTickets } from '../api/hooks';
import { TicketRow } from '../components/TicketRow';

export function GiveawayTicketsScreen({
  route,
}: StaticScreenProps<{ giveawayId: string }>): ReactElement {
  const { t } = useTranslation(['giveaways', 'common']);
  const navigation = useNavigation();
  const { giveawayId } = route.params;
  const giveaway = useGiveaway(giveawayId).data;

  return (
    <Screen>
      <Header title={t('tickets.title')} />
      <PaginatedList
        query={useTickets(giveawayId)}
        header={
          <Text color="textMuted" className="px-4">
            {t('tickets.explanation')}
          </Text>
        }
        renderItem={ticket => (
          <TicketRow
            ticket={ticket}
            isOwn={giveaway?.ownTicketIndexes.includes(ticket.index) ?? false}
            isWinner={giveaway?.winnerTicketIndex === ticket.index}
          />
        )}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Ticket,
          title: t('tickets.emptyTitle'),
          message: t('tickets.emptyMessage'),
          action: { label: t('common:actions.back'), onPress: navigation.goBack },
        }}
      />
    </Screen>
  );
}
