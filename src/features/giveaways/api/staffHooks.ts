import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import type { Schemas } from '@/api/types';

/** Creates a giveaway when `id` is undefined. */
export function useSaveGiveaway(
  id: string | undefined
): UseMutationResult<unknown, Error, Schemas['GiveawayInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: async body =>
      id
        ? api.put('/staff/giveaways/{id}', { path: { id }, body })
        : api.post('/staff/giveaways', { body }),
    meta: { showsOwnError: true },
  });
}

export function useCancelGiveaway(id: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason =>
      api.post('/staff/giveaways/{id}/cancellation', { path: { id }, body: { reason } }),
    meta: { showsOwnError: true },
  });
}
