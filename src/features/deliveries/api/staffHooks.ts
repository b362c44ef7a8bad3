import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffDeliveryKeys = { pending: () => ['staff', 'deliveries'] as const };

export function usePendingDeliveries(): PagedQuery<Schemas['PendingDelivery']> {
  const api = useApi();
  return usePagedQuery(staffDeliveryKeys.pending(), cursor =>
    api.get('/staff/deliveries', { query: { cursor } })
  );
}

export function useShipDelivery(
  id: string
): UseMutationResult<void, Error, Schemas['ShipmentInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/staff/deliveries/{id}/shipment', { path: { id }, body }),
    meta: { showsOwnError: true },
  });
}

export function useCancelDelivery(id: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason =>
      api.post('/staff/deliveries/{id}/cancellation', { path: { id }, body: { reason } }),
    meta: { showsOwnError: true },
  });
}
