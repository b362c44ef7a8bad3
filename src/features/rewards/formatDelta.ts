import { formatNumber } from '@/i18n/format';

/** A change of the wallet with its sign, such as "+1,000". */
export function formatDelta(delta: number): string {
  return `${delta > 0 ? '+' : '−'}${formatNumber(Math.abs(delta))}`;
}
