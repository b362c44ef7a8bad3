import {
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useApi } from '@/api/apiClient';
import { type PagedQuery, useApiQuery, usePagedQuery } from '@/api/queryHooks';
import type { Schemas } from '@/api/types';
import { useServices } from '@/services/services';
import { useUserId } from '@/store/session';

const notificationKeys = {
  all: ['notifications'] as const,
  list: () => [...notificationKeys.all, 'list'] as const,
  unread: (userId: string | null) => [...notificationKeys.all, 'unread', userId] as const,
  settings: () => [...notificationKeys.all, 'settings'] as const,
};

const UNREAD_POLL_INTERVAL_MS = 60_000;

export function useNotifications(): PagedQuery<Schemas['Notification']> {
  const api = useApi();
  return usePagedQuery(
    notificationKeys.list(),
    cursor => api.get('/notifications', { query: { cursor } }),
    { staleTime: 0 }
  );
}

export function useUnreadSummary(): UseQueryResult<Schemas['UnreadSummary']> {
  const api = useApi();
  const userId = useUserId();
  return useApiQuery({
    queryKey: notificationKeys.unread(userId),
    queryFn: () => api.get('/notifications/unread'),
    enabled: userId !== null,
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
}

/** Refetches only the count, so that the open inbox keeps marking what was new. */
export function useMarkRead(): UseMutationResult<void, Error, number> {
  const api = useApi();
  const queryClient = useQueryClient();
  const userId = useUserId();
  return useMutation({
    mutationFn: lastId => api.put('/notifications/read-marker', { body: { lastId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.unread(userId) }),
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}

export function useNotificationSettings(): UseQueryResult<Schemas['NotificationSettings']> {
  const api = useApi();
  return useApiQuery({
    queryKey: notificationKeys.settings(),
    queryFn: () => api.get('/me/notification-settings'),
  });
}

export function useSaveNotificationSettings(): UseMutationResult<
  void,
  Error,
  Schemas['NotificationSettings']
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: body => api.put('/me/notification-settings', { body }),
    // The switch moves at once. After a failure, the refetch moves it back.
    onMutate: settings => queryClient.setQueryData(notificationKeys.settings(), settings),
    scope: { id: 'notificationSettings' },
  });
}

/** Asks for permission and posts the device token. The inbox works without either. */
export function useRegisterPush(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { push } = useServices();
  return useMutation({
    mutationFn: async () => {
      const pushId = await push.register();
      if (pushId)
        await api.put('/me/device-token', {
          body: { pushId, platform: Platform.OS === 'ios' ? 'ios' : 'android' },
        });
    },
    meta: { showsOwnError: true, skipsInvalidation: true },
  });
}
