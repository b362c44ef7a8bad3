import { getPeriod, getVietnamDate, type Period } from '../../platform/vietnam-time.ts';

/** The calendar month in Vietnam, as YYYY-MM. These strings sort chronologically. */
export function getMonth(time: Date): string {
  return getVietnamDate(time).slice(0, 'YYYY-MM'.length);
}

export function getMonthPeriod(month: string): Period {
  // The 15th is in the same month in every time zone.
  return getPeriod('month', new Date(`${month}-15`));
}
