import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { showErrorToast } from '@/components/toasts';
import { useServices } from '@/services/services';
import { type HeartTarget, syncHeartStates, toggleHeart } from './heartStore';
import { type SetupFilter, setupKeys } from './setupKeys';

/** A refetch reloads every page and can reorder the grid, which a short visit to a setup must not. */
const LIST_STALE_TIME_MS = 5 * 60_000;

export function useSetups(filter: SetupFilter): PagedQuery<Schemas['SetupSummary']> {
  const api = useApi();
  return usePagedQuery(
    setupKeys.list(filter),
    async cursor => {
      const requestedAt = performance.now();
      const page = await api.get('/setups', { query: { ...filter, cursor } });
      syncHeartStates(page.items, requestedAt);
      return page;
    },
    { staleTime: LIST_STALE_TIME_MS }
  );
}

export function useMemberSetups(userId: string): PagedQuery<Schemas['SetupSummary']> {
  return useSetups({ sort: 'newest', userId });
}

export function useSetup(id: string): UseQueryResult<Schemas['SetupDetail']> {
  const api = useApi();
  return useApiQuery({
    queryKey: setupKeys.detail(id),
    queryFn: async () => {
      const requestedAt = performance.now();
      const setup = await api.get('/setups/{id}', { path: { id } });
      syncHeartStates([setup], requestedAt);
      return setup;
    },
  });
}

/** Brands, or the models of `brand`. */
export function useGearSuggestions(prefix: string, brand: string | undefined): string[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: setupKeys.suggestions(prefix, brand),
    queryFn: () => api.get('/gear-suggestions', { query: { prefix, brand } }),
    enabled: brand !== '',
    placeholderData: keepPreviousData,
    // One entry per typed prefix would evict whole screens from the persisted cache.
    gcTime: 0,
  });
  return data?.names ?? [];
}

export function useToggleHeart(): (setup: HeartTarget) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return setup =>
    void toggleHeart(api, setup).then(
      // A heart can complete a mission, which changes the wallet and the boards.
      () =>
        queryClient.invalidateQueries({
          predicate: query => query.queryKey[0] !== setupKeys.all[0],
          refetchType: 'none',
        }),
      (error: unknown) => {
        showErrorToast(error);
        // The setup may be gone, or only the response was lost.
        return queryClient.invalidateQueries();
      }
    );
}

/** Creates a setup when `id` is undefined. Resolves to the setup's id. */
export function useSaveSetup(
  id: string | undefined
): UseMutationResult<string, Error, Schemas['SetupInput']> {
  const api = useApi();
  const { crypto } = useServices();
  // Every attempt sends the same id, so that a retry cannot create a second setup.
  const [clientId] = useState(() => crypto.generateUuid());
  return useMutation({
    mutationFn: async body => {
      if (!id) return (await api.post('/setups', { body: { ...body, id: clientId } })).id;
      await api.put('/setups/{id}', { path: { id }, body });
      return id;
    },
    meta: { showsOwnError: true },
  });
}

export function useDeleteSetup(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({ mutationFn: id => api.delete('/setups/{id}', { path: { id } }) });
}
