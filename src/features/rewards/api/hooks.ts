import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { accountKeys } from '@/features/auth/api/hooks';
import { useUserId } from '@/store/session';

const rewardKeys = {
  all: ['rewards'] as const,
  missions: () => [...rewardKeys.all, 'missions'] as const,
  walletEntries: () => [...rewardKeys.all, 'walletEntries'] as const,
};

export function useMissions(): UseQueryResult<Schemas['Mission'][]> {
  const api = useApi();
  return useApiQuery({
    queryKey: rewardKeys.missions(),
    queryFn: async () => (await api.get('/missions')).items,
  });
}

export function useWalletEntries(): PagedQuery<Schemas['WalletEntry']> {
  const api = useApi();
  return usePagedQuery(rewardKeys.walletEntries(), cursor =>
    api.get('/me/wallet-entries', { query: { cursor } })
  );
}

export function useCheckIn(): UseMutationResult<Schemas['CheckIn'], Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: () => api.post('/check-ins'),
    // Otherwise the button would be enabled again until the account is refetched.
    onSuccess: ({ streak }) => {
      queryClient.setQueryData<Schemas['Account']>(
        accountKeys.detail(userId),
        account => account && { ...account, streak, hasCheckedInToday: true }
      );
    },
  });
}
