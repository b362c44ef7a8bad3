import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { vi } from 'date-fns/locale/vi';
import { getLanguage, i18n } from './i18n';

// These read the current language. A component that calls one also calls `useTranslation`,
// so that it renders again when the language changes.

type DateValue = Date | string | number;

const dateLocales = { en: enGB, vi };
const numberFormats = { en: new Intl.NumberFormat('en'), vi: new Intl.NumberFormat('vi') };
const MINUTE_MS = 60_000;

export function formatNumber(value: number): string {
  return numberFormats[getLanguage()].format(value);
}

/** `pattern` is a date-fns pattern, normally taken from a locale file. */
export function formatWithPattern(date: DateValue, pattern: string): string {
  return format(date, pattern, { locale: dateLocales[getLanguage()] });
}

export function formatDate(date: DateValue): string {
  return formatWithPattern(date, i18n.t('datePatterns.date'));
}

export function formatDateTime(date: DateValue): string {
  return formatWithPattern(date, i18n.t('datePatterns.dateTime'));
}

/** The time between two instants in its largest whole unit, such as "9 days". */
export function formatDuration(from: DateValue, to: DateValue): string {
  return formatDistanceStrict(from, to, {
    locale: dateLocales[getLanguage()],
    roundingMethod: 'floor',
  });
}

export function formatTimeAgo(date: DateValue, nowMs: number): string {
  if (nowMs - new Date(date).getTime() < MINUTE_MS) return i18n.t('time.justNow');
  return i18n.t('time.ago', { duration: formatDuration(date, nowMs) });
}
