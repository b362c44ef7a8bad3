import { useNavigation } from '@react-navigation/native';
import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Schemas } from '@/api/types';
import { showInfoToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import { getSession } from '@/store/session';
import { accountKeys } from '../api/hooks';

/**
 * Returns a function that runs `action` for an online member in good standing, and otherwise
 * opens sign-in or says why not. It subscribes to nothing, so list items can use it.
 */
export function useMemberAction(): (action: () => void) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    action => {
      const session = getSession();
      const account = queryClient.getQueryData<Schemas['Account']>(
        accountKeys.detail(session?.userId ?? null)
      );

      if (!onlineManager.isOnline()) showInfoToast(i18n.t('errors.network_error'));
      else if (!session || account?.handle === null) navigation.navigate('SignIn');
      else if (account?.isSuspended) showInfoToast(i18n.t('errors.account_suspended'));
      else action();
    },
    [navigation, queryClient]
  );
}
