import { subHours } from 'date-fns';
import type { User } from '../../platform/database/schema/users.ts';
import { getVietnamDate } from '../../platform/vietnam-time.ts';

type CheckInState = Pick<User, 'streak' | 'lastCheckInDate'>;

export function hasCheckedInToday({ lastCheckInDate }: CheckInState, now: Date): boolean {
  return lastCheckInDate === getVietnamDate(now);
}

/** Reads 0 once a day is missed. Vietnam has no daylight saving, so a day is 24 hours. */
export function getCurrentStreak(state: CheckInState, now: Date): number {
  return hasCheckedInToday(state, now) || hasCheckedInToday(state, subHours(now, 24))
    ? state.streak
    : 0;
}
