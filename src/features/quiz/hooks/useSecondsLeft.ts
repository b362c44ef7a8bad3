import { useServerTime } from '@/api/serverClock';

const UPDATE_INTERVAL_MS = 200;

/** Whole seconds until `deadline` on the server's clock, rounded up and never negative. */
export function useSecondsLeft(deadline: string): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - useServerTime(UPDATE_INTERVAL_MS)) / 1000));
}
