import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const contestKeys = {
  all: ['contests'] as const,
  list: (state: Schemas['ContestState']) => [...contestKeys.all, 'list', state] as const,
  detail: (contestId: string) => [...contestKeys.all, 'detail', contestId] as const,
  entries: (contestId: string) => [...contestKeys.all, 'entries', contestId] as const,
};

export function useContests(state: Schemas['ContestState']): PagedQuery<Schemas['ContestSummary']> {
  const api = useApi();
  return usePagedQuery(contestKeys.list(state), cursor =>
    api.get('/contests', { query: { state, cursor } })
  );
}

export function useContest(id: string): UseQueryResult<Schemas['ContestDetail']> {
  const api = useApi();
  return useApiQuery({
    queryKey: contestKeys.detail(id),
    queryFn: () => api.get('/contests/{id}', { path: { id } }),
  });
}

export function useContestEntries(id: string): PagedQuery<Schemas['PublicEntry']> {
  const api = useApi();
  return usePagedQuery(contestKeys.entries(id), cursor =>
    api.get('/contests/{id}/entries', { path: { id }, query: { cursor } })
  );
}
