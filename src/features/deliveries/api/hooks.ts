import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { useUserId } from '@/store/session';

const deliveryKeys = {
  list: (userId: string | null) => ['deliveries', userId, 'list'] as const,
  prize: (userId: string | null, sourceId: string) =>
    ['deliveries', userId, 'prize', sourceId] as const,
};

export function useOwnDeliveries(): PagedQuery<Schemas['Delivery']> {
  const api = useApi();
  return usePagedQuery(deliveryKeys.list(useUserId()), cursor =>
    api.get('/me/deliveries', { query: { cursor } })
  );
}

/** `data` is null without a prize from this source, and undefined for a guest. */
export function useOwnPrize(sourceId: string): UseQueryResult<Schemas['Delivery'] | null> {
  const api = useApi();
  const userId = useUserId();
  return useApiQuery({
    queryKey: deliveryKeys.prize(userId, sourceId),
    queryFn: async () => (await api.get('/me/prizes/{sourceId}', { path: { sourceId } })).prize,
    enabled: userId !== null,
  });
}

export function useClaimPrize(id: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: addressId => api.post('/prizes/{id}/claim', { path: { id }, body: { addressId } }),
    meta: { showsOwnError: true },
  });
}

export function useCancelRedemption(id: string): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.post('/redemptions/{id}/cancellation', { path: { id } }),
  });
}
