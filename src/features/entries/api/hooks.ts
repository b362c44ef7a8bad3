import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const entryKeys = {
  own: () => ['entries', 'own'] as const,
  pending: () => ['staff', 'entries'] as const,
};

export function useOwnEntries(): PagedQuery<Schemas['OwnEntry']> {
  const api = useApi();
  return usePagedQuery(entryKeys.own(), cursor => api.get('/me/entries', { query: { cursor } }));
}

export function useSubmitEntry(
  contestId: string
): UseMutationResult<{ code: string }, Error, Schemas['EntryInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/contests/{id}/entries', { path: { id: contestId }, body }),
    meta: { showsOwnError: true },
  });
}

export function usePendingEntries(): PagedQuery<Schemas['PendingEntry']> {
  const api = useApi();
  return usePagedQuery(entryKeys.pending(), cursor =>
    api.get('/staff/entries', { query: { cursor } })
  );
}

export function useApproveEntry(): UseMutationResult<void, Error, Schemas['PendingEntry']> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ id, submittedAt }) =>
      api.post('/staff/entries/{id}/review', {
        path: { id },
        body: { status: 'approved', submittedAt },
      }),
  });
}

export function useRejectEntry({
  id,
  submittedAt,
}: Schemas['PendingEntry']): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: reason =>
      api.post('/staff/entries/{id}/review', {
        path: { id },
        body: { status: 'rejected', submittedAt, reason },
      }),
    meta: { showsOwnError: true },
  });
}
