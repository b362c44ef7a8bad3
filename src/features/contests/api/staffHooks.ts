import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const staffContestKeys = {
  candidates: (contestId: string) => ['staff', 'contests', 'candidates', contestId] as const,
};

export function useCandidates(id: string): PagedQuery<Schemas['PublicEntry']> {
  const api = useApi();
  return usePagedQuery(staffContestKeys.candidates(id), cursor =>
    api.get('/staff/contests/{id}/candidates', { path: { id }, query: { cursor } })
  );
}

/** Creates a contest when `id` is undefined. */
export function useSaveContest(
  id: string | undefined
): UseMutationResult<unknown, Error, Schemas['ContestInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: async body =>
      id
        ? api.put('/staff/contests/{id}', { path: { id }, body })
        : api.post('/staff/contests', { body }),
    meta: { showsOwnError: true },
  });
}

export function useCancelContest(id: string): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason =>
      api.post('/staff/contests/{id}/cancellation', { path: { id }, body: { reason } }),
    meta: { showsOwnError: true },
  });
}

export function usePublishResults(id: string): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  return useMutation({
    mutationFn: entryIds =>
      api.post('/staff/contests/{id}/results', { path: { id }, body: { entryIds } }),
  });
}
