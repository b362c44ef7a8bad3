import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const giftKeys = {
  all: ['gifts'] as const,
  list: () => [...giftKeys.all, 'list'] as const,
  detail: (giftId: string) => [...giftKeys.all, 'detail', giftId] as const,
};

export function useGifts(): PagedQuery<Schemas['Gift']> {
  const api = useApi();
  return usePagedQuery(giftKeys.list(), cursor => api.get('/gifts', { query: { cursor } }));
}

export function useGift(id: string): UseQueryResult<Schemas['Gift']> {
  const api = useApi();
  return useApiQuery({
    queryKey: giftKeys.detail(id),
    queryFn: () => api.get('/gifts/{id}', { path: { id } }),
  });
}

export function useRedeemGift(): UseMutationResult<
  Schemas['Redemption'],
  Error,
  Schemas['RedemptionInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/redemptions', { body }),
    meta: { showsOwnError: true },
  });
}
