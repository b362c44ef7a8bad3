import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffGiftKeys = {
  list: () => ['staff', 'gifts', 'list'] as const,
  detail: (giftId: string) => ['staff', 'gifts', 'detail', giftId] as const,
};

export function useStaffGifts(): PagedQuery<Schemas['Gift']> {
  const api = useApi();
  return usePagedQuery(staffGiftKeys.list(), cursor =>
    api.get('/staff/gifts', { query: { cursor } })
  );
}

export function useStaffGift(id: string): UseQueryResult<Schemas['Gift']> {
  const api = useApi();
  return useApiQuery({
    queryKey: staffGiftKeys.detail(id),
    queryFn: () => api.get('/staff/gifts/{id}', { path: { id } }),
    staleTime: 0,
  });
}

/** Creates a gift when `id` is undefined. */
export function useSaveGift(
  id: string | undefined
): UseMutationResult<unknown, Error, Schemas['GiftUpdate']> {
  const api = useApi();
  return useMutation({
    mutationFn: async ({ previousStock, ...body }) =>
      id
        ? api.put('/staff/gifts/{id}', { path: { id }, body: { ...body, previousStock } })
        : api.post('/staff/gifts', { body }),
    meta: { showsOwnError: true },
  });
}
