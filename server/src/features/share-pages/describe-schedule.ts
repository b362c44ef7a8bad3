import { tz } from '@date-fns/tz';
import { format } from 'date-fns';
import { TIME_ZONE } from '../../platform/vietnam-time.ts';
import type { Locale } from '../../platform/locale.ts';
import { texts } from './texts.ts';

interface Schedule {
  startsAt?: Date;
  endsAt: Date;
  cancelReason: string | null;
}

/** In Vietnam time, with its offset: the server does not know the visitor's time zone. */
function formatTime(time: Date, locale: Locale): string {
  return `${format(time, texts[locale].timePattern, { in: tz(TIME_ZONE) })} (GMT+7)`;
}

export function describeSchedule(
  { startsAt, endsAt, cancelReason }: Schedule,
  now: Date,
  locale: Locale
): string {
  const text = texts[locale];
  if (cancelReason !== null) return text.cancelled;
  if (now >= endsAt) return text.finished;
  if (startsAt && now < startsAt) return text.formatStart(formatTime(startsAt, locale));
  return text.formatEnd(formatTime(endsAt, locale));
}
