import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { getServerTime } from '@/api/serverClock';
import { useMissions } from '../api/hooks';

/** Covers the error of the estimated server time, so that the refetch sees the new day. */
const CLOCK_MARGIN_MS = 500;

/** Refetches the screen when Vietnam's day ends, which resets the check-in and the missions. */
export function useRefetchAtMidnight(): void {
  const queryClient = useQueryClient();
  const { data: missions, dataUpdatedAt } = useMissions();
  const dayEndsAt = missions?.find(mission => mission.period === 'daily')?.resetsAt;

  // Each response corrects the server time, which is unknown while cached data is shown at launch.
  useEffect(() => {
    if (!dayEndsAt) return;
    const delayMs = Math.max(0, Date.parse(dayEndsAt) - getServerTime()) + CLOCK_MARGIN_MS;
    const timer = setTimeout(() => void queryClient.invalidateQueries(), delayMs);
    return () => clearTimeout(timer);
  }, [dayEndsAt, dataUpdatedAt, queryClient]);
}
