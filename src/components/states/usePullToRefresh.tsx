import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { showErrorToast } from '../toasts';

/** A `refreshControl` that refetches every query of the focused screen. */
export function usePullToRefresh(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshScreen(): Promise<void> {
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    await queryClient
      .refetchQueries({ type: 'active' }, { throwOnError: true })
      .catch(showErrorToast);
    setIsRefreshing(false);
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshScreen()}
      tintColor={colors.textMuted}
      colors={[colors.progress]}
      progressBackgroundColor={colors.surface}
    />
  );
}
