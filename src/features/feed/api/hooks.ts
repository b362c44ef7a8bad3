import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const feedKeys = {
  list: (tab: Schemas['FeedTab']) => ['feed', tab] as const,
};

export function useFeed(tab: Schemas['FeedTab']): PagedQuery<Schemas['GroupPost']> {
  const api = useApi();
  return usePagedQuery(feedKeys.list(tab), cursor => api.get('/feed', { query: { tab, cursor } }));
}
