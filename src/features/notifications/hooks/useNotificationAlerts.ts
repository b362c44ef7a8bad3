import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showInfoToast } from '@/components/toasts';
import { useServices } from '@/services/services';
import { useUnreadSummary } from '../api/hooks';
import { getNotificationTitle } from '../notificationTypes';

/** Shows a toast for each notification that arrives while the app is open, unless it is muted. */
export function useNotificationAlerts(): void {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: summary } = useUnreadSummary();
  /** Null until this account's first summary, whose alert predates the launch and is not shown. */
  const lastAlertId = useRef<number | null>(null);

  // What a notification reports, such as an approval, has also changed the screen's data.
  useEffect(() => push.onReceive(() => void queryClient.invalidateQueries()), [push, queryClient]);

  useEffect(() => {
    const alert = summary?.latestAlert;
    const previousId = lastAlertId.current;
    lastAlertId.current = summary ? Math.max(alert?.id ?? 0, previousId ?? 0) : null;
    if (alert && previousId !== null && alert.id > previousId)
      showInfoToast(getNotificationTitle(alert));
  }, [summary]);
}
