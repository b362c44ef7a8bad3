import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const blockKeys = {
  list: () => ['blocks'] as const,
};

export function useSubmitReport(): UseMutationResult<void, Error, Schemas['ReportInput']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/reports', { body }),
    meta: { showsOwnError: true },
  });
}

export function useBlockedMembers(): PagedQuery<Schemas['BlockedMember']> {
  const api = useApi();
  return usePagedQuery(blockKeys.list(), cursor => api.get('/me/blocks', { query: { cursor } }));
}

export function useBlockMember(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: userId => api.put('/blocks/{userId}', { path: { userId } }) });
}

export function useUnblockMember(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: userId => api.delete('/blocks/{userId}', { path: { userId } }),
  });
}
