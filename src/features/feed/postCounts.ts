import { formatNumber } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';

export const COUNT_NAMES = ['likes', 'comments', 'shares'] as const;

type CountName = (typeof COUNT_NAMES)[number];

export type Counts = Record<CountName, number | null>;

/** An unknown count is left out, never shown as 0. */
export function listKnownCounts(counts: Counts): { name: CountName; count: number }[] {
  return COUNT_NAMES.flatMap(name => {
    const count = counts[name];
    return count === null ? [] : { name, count };
  });
}

export function describeCounts(counts: Counts): string {
  return listKnownCounts(counts)
    .map(({ name, count }) => i18n.t(`feed:counts.${name}`, { count }))
    .join(', ');
}

/** Such as 1.2K. Hermes has no compact notation on iOS. */
export function formatCompactCount(count: number): string {
  if (count < 1000) return formatNumber(count);
  const [key, unit] = count < 1e6 ? (['thousands', 1e3] as const) : (['millions', 1e6] as const);
  return i18n.t(`feed:counts.${key}`, {
    value: formatNumber(Math.floor((count * 10) / unit) / 10),
  });
}
