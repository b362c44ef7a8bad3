import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import type { Schemas } from '@/api/types';

/** A mutation, because it runs on submit and its answer must not come from the cache. */
export function useFindWallet(): UseMutationResult<Schemas['MemberWallet'], Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: handle => api.get('/staff/wallet', { query: { handle } }),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}

export function useAdjustWallet(): UseMutationResult<
  void,
  Error,
  Schemas['WalletAdjustmentInput']
> {
  const api = useApi();
  return useMutation({
    mutationFn: body => api.post('/staff/wallet-adjustments', { body }),
    meta: { showsOwnError: true },
  });
}
