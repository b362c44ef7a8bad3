import { tz, TZDate } from '@date-fns/tz';
import {
  addDays,
  addMonths,
  addWeeks,
  format,
  startOfDay,
  startOfISOWeek,
  startOfMonth,
} from 'date-fns';

const TIME_ZONE = 'Asia/Ho_Chi_Minh';
const inVietnam = { in: tz(TIME_ZONE) };

const calendarUnits = {
  day: { getStart: startOfDay, add: addDays },
  week: { getStart: startOfISOWeek, add: addWeeks },
  month: { getStart: startOfMonth, add: addMonths },
};

export type CalendarUnit = keyof typeof calendarUnits;

/** A half-open interval. `startDate` is its first day in Vietnam, as YYYY-MM-DD. */
export interface Period {
  startDate: string;
  startsAt: Date;
  endsAt: Date;
}

/** The calendar date in Vietnam, as YYYY-MM-DD. */
export function getVietnamDate(time: Date): string {
  return format(time, 'yyyy-MM-dd', inVietnam);
}

/** The Vietnamese day, week (from Monday) or month that contains `time`. */
export function getPeriod(unit: CalendarUnit, time: Date): Period {
  const { getStart, add } = calendarUnits[unit];
  const start: Date = getStart(new TZDate(time, TIME_ZONE));
  return {
    startDate: getVietnamDate(start),
    startsAt: new Date(start),
    endsAt: new Date(add(start, 1)),
  };
}
