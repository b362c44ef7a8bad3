import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type Identified, type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { playHaptic } from '@/components/haptics';
import { showSuccessToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';

const giveawayKeys = {
  all: ['giveaways'] as const,
  list: (state: Schemas['GiveawayListState']) => [...giveawayKeys.all, 'list', state] as const,
  detail: (giveawayId: string) => [...giveawayKeys.all, 'detail', giveawayId] as const,
  tickets: (giveawayId: string) => [...giveawayKeys.all, 'tickets', giveawayId] as const,
};

/** Keeps the ticket count current, and shows the result soon after the draw. */
const pollingIntervalMsByStatus: Record<Schemas['GiveawayStatus'], number | false> = {
  open: 30_000,
  drawing: 5000,
  drawn: false,
  cancelled: false,
};

export function useGiveaways(
  state: Schemas['GiveawayListState']
): PagedQuery<Schemas['GiveawaySummary']> {
  const api = useApi();
  return usePagedQuery(giveawayKeys.list(state), cursor =>
    api.get('/giveaways', { query: { state, cursor } })
  );
}

export function useGiveaway(id: string): UseQueryResult<Schemas['GiveawayDetail']> {
  const api = useApi();
  return useApiQuery({
    queryKey: giveawayKeys.detail(id),
    queryFn: () => api.get('/giveaways/{id}', { path: { id } }),
    refetchInterval: ({ state }) =>
      state.data ? pollingIntervalMsByStatus[state.data.status] : false,
  });
}

export function useTickets(id: string): PagedQuery<Schemas['Ticket'] & Identified> {
  const api = useApi();
  return usePagedQuery(giveawayKeys.tickets(id), async cursor => {
    const page = await api.get('/giveaways/{id}/tickets', { path: { id }, query: { cursor } });
    return { ...page, items: page.items.map(ticket => ({ ...ticket, id: ticket.index })) };
  });
}

export function useRequestTicket(
  id: string
): UseMutationResult<Schemas['IssuedTicket'], Error, Schemas['TicketSource']> {
  const api = useApi();
  return useMutation({
    mutationFn: source => api.post('/giveaways/{id}/tickets', { path: { id }, body: { source } }),
    onSuccess: ({ index }) => {
      playHaptic('success');
      showSuccessToast(i18n.t('giveaways:ticketIssued', { index }));
    },
  });
}
