import {
  skipToken,
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';

const badgeKeys = {
  all: ['badges'] as const,
  list: (userId: string | undefined) => [...badgeKeys.all, 'list', userId] as const,
  celebrations: () => [...badgeKeys.all, 'celebrations'] as const,
};

/** Without `userId`, the viewer's own. A guest's have no progress. */
export function useBadges(userId: string | undefined): UseQueryResult<Schemas['Badge'][]> {
  const api = useApi();
  return useApiQuery({
    queryKey: badgeKeys.list(userId),
    queryFn: async () => (await api.get('/badges', { query: { userId } })).items,
  });
}

/** Fetches only while `since` is set, and again each time it becomes set. */
export function usePendingCelebrations(
  since: string | undefined
): UseQueryResult<Schemas['PendingCelebrations']> {
  const api = useApi();
  return useApiQuery({
    queryKey: badgeKeys.celebrations(),
    queryFn: since ? () => api.get('/me/celebrations', { query: { since } }) : skipToken,
    staleTime: 0,
  });
}

export function useRecordCelebration(): UseMutationResult<void, Error, Schemas['Celebration']> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/me/celebrations', { body }),
    // A failure only repeats the celebration after a restart, which needs no toast.
    meta: { showsOwnError: true },
  });
}
