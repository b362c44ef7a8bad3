import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '@/api/apiClient';
import { useApiQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { getLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';
import { clearAccountValues } from '@/store/accountValues';
import { clearSession, getSession, saveSession, useUserId } from '@/store/session';

export const accountKeys = {
  // The id is part of the key, so that one account's data can never stand for another's.
  detail: (userId: string | null) => ['account', userId] as const,
};

/** Its `data` is undefined for a guest. */
export function useAccount(): UseQueryResult<Schemas['Account']> {
  const api = useApi();
  const userId = useUserId();
  return useApiQuery({
    queryKey: accountKeys.detail(userId),
    queryFn: () => api.get('/me'),
    enabled: userId !== null,
  });
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: email => api.post('/auth/request-code', { body: { email, locale: getLanguage() } }),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, Schemas['CodeVerification']> {
  const api = useApi();
  const { tokenStorage } = useServices();
  return useMutation({
    mutationFn: async body => saveSession(tokenStorage, await api.post('/auth/verify', { body })),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}

export function useRegister(): UseMutationResult<Schemas['Account'], Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: handle => api.post('/me/registration', { body: { handle, acceptedTerms: true } }),
    onSuccess: account => queryClient.setQueryData(accountKeys.detail(account.id), account),
    meta: { showsOwnError: true },
  });
}

/** Removes the session, drafts and reminders from this device. The cache follows the session. */
export function useClearLocalAccount(): () => Promise<void> {
  const { tokenStorage, reminders } = useServices();
  return async () => {
    const session = getSession();
    await clearSession(tokenStorage);
    if (session) clearAccountValues(session.userId);
    await reminders.cancelAll();
  };
}

/** Signs out on this device at once, also offline. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const clearLocalAccount = useClearLocalAccount();
  return async () => {
    const session = getSession();
    if (!session) return;
    await clearLocalAccount();
    // A session that the server cannot be told about expires by itself.
    await api
      .post('/auth/sign-out', { body: { refreshToken: session.refreshToken } })
      .catch(() => undefined);
  };
}
