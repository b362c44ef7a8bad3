import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { Schemas } from '@/api/types';
import { useAccountValue } from '@/store/accountValues';

/** 20:00 in Vietnam, which leaves four hours to check in. */
const LEAD_TIME_MS = 4 * millisecondsInHour;

type CheckInState = Pick<Schemas['Account'], 'streak' | 'hasCheckedInToday' | 'dayEndsAt'>;

interface StreakReminder {
  /** On the server's clock. */
  timeMs: number;
  /** The streak that a check-in on that day continues. */
  streak: number;
}

export function useStreakReminderSetting(): [boolean | undefined, (isOn: boolean) => void] {
  return useAccountValue<boolean>('isStreakReminderOn');
}

/** The next evening of a day without a check-in, or null if `state` is too old to tell. */
export function getNextStreakReminder(
  { streak, hasCheckedInToday, dayEndsAt }: CheckInState,
  nowMs: number
): StreakReminder | null {
  const todayMs = Date.parse(dayEndsAt) - LEAD_TIME_MS;
  if (!hasCheckedInToday && todayMs > nowMs) return { timeMs: todayMs, streak };

  const tomorrowMs = todayMs + millisecondsInDay;
  return tomorrowMs > nowMs ? { timeMs: tomorrowMs, streak: hasCheckedInToday ? streak : 0 } : null;
}
