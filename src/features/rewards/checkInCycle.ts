import type { Schemas } from '@/api/types';

export type CheckInState = Pick<Schemas['Account'], 'streak' | 'hasCheckedInToday'>;

/** What each day of the seven-day cycle pays. For display: the server decides the reward. */
export const CYCLE_REWARDS = [5, 5, 5, 5, 5, 5, 25];

/** Today's index in `CYCLE_REWARDS`, before and after the check-in alike. */
export function getCycleDayIndex({ streak, hasCheckedInToday }: CheckInState): number {
  return (hasCheckedInToday ? streak - 1 : streak) % CYCLE_REWARDS.length;
}
