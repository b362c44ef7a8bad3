import { TZDate } from '@date-fns/tz';
import {
  addDays,
  addMonths,
  addWeeks,
  format,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

export const TIME_ZONE = 'Asia/Ho_Chi_Minh';

const calendarUnits = {
  day: { getStart: startOfDay, add: addDays },
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
};

type CalendarUnit = keyof typeof calendarUnits;

/** A half-open interval. `startDate` is its first day in Vietnam, as YYYY-MM-DD. */
export interface Period {
  startDate: string;
  startsAt: Date;
  endsAt: Date;
}

function computePeriod(unit: CalendarUnit, time: Date): Period {
  const { getStart, add } = calendarUnits[unit];
  const start: Date = getStart(new TZDate(time, TIME_ZONE));
  return {
    startDate: format(start, 'yyyy-MM-dd'),
    startsAt: new Date(start),
    endsAt: new Date(add(start, 1)),
  };
}

// Time zone arithmetic is slow, and nearly every call asks for the same period as the last.
const latestPeriods: Partial<Record<CalendarUnit, Period>> = {};

/** The Vietnamese day, week (from Monday) or month that contains `time`. */
export function getPeriod(unit: CalendarUnit, time: Date): Period {
  const latest = latestPeriods[unit];
  if (latest && latest.startsAt <= time && time < latest.endsAt) return latest;
  return (latestPeriods[unit] = computePeriod(unit, time));
}

// The Swedish locale writes dates as YYYY-MM-DD.
const dateFormat = new Intl.DateTimeFormat('sv', { timeZone: TIME_ZONE });

/** The calendar date in Vietnam, as YYYY-MM-DD. */
export function getVietnamDate(time: Date): string {
  return dateFormat.format(time);
}
