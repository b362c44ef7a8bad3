import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/services';
import { useUserId } from '@/store/session';

const accountCountKeys = {
  detail: (userId: string | null) => ['accountCounts', userId] as const,
};

export function useAccountCounts(): UseQueryResult<Schemas['AccountCounts']> {
  const api = useApi();
  const userId = useUserId();
  return useApiQuery({
    queryKey: accountCountKeys.detail(userId),
    queryFn: () => api.get('/me/counts'),
    enabled: userId !== null,
  });
}

/** A mutation, so that the export is neither cached nor persisted. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      const data = await api.get('/me/export');
      await files.exportJson('deskglow-data.json', JSON.stringify(data, null, 2));
    },
    meta: { skipsInvalidation: true },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => api.delete('/me'),
    // A refetch with the revoked token would be reported as an expired session.
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}
