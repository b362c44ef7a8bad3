import { subHours } from 'date-fns';
import type { User } from '../../platform/database/schema/users.ts';
import { getVietnamDate } from '../../platform/vietnam-time.ts';

type CheckInState = Pick<User, 'streak' | 'lastCheckInDate'>;

/** Yesterday in Vietnam, which has no daylight saving, so that a day is always 24 hours. */
export function getPreviousDate(now: Date): string {
  return getVietnamDate(subHours(now, 24));
}

/** A later date counts too: around midnight, another process's clock may be ahead. */
function hasCheckedInSince({ lastCheckInDate }: CheckInState, date: string): boolean {
  return lastCheckInDate !== null && lastCheckInDate >= date;
}

export function hasCheckedInToday(state: CheckInState, now: Date): boolean {
  return hasCheckedInSince(state, getVietnamDate(now));
}

/** Reads 0 once a day is missed. */
export function getCurrentStreak(state: CheckInState, now: Date): number {
  return hasCheckedInSince(state, getPreviousDate(now)) ? state.streak : 0;
}
