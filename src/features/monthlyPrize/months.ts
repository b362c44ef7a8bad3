import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { formatDate, formatWithPattern } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

// A month is YYYY-MM. It is parsed and formatted in the same zone, so no device shifts its dates.

export function shiftMonth(month: string, offset: number): string {
  return lightFormat(addMonths(parseISO(month), offset), 'yyyy-MM');
}

export function formatMonth(month: string, pattern: 'name' | 'nameAndYear'): string {
  return formatWithPattern(parseISO(month), i18n.t(`monthlyPrize:monthPatterns.${pattern}`));
}

export function formatLastDay(month: string): string {
  return formatDate(endOfMonth(parseISO(month)));
}
