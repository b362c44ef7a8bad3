import { MAX_COUNT } from '../schemas.ts';

const UNKNOWN_COUNT = /^(|[-–—]+|n\/?a|null)$/i;
/** A count is an integer, so a separator before three digits groups thousands in any locale. */
const COUNT = /^(\d+|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:[.,]0{1,2})?$/;

/** Returns null for a cell without a value, and undefined for one that is not a count. */
export function parseCount(cell: string): number | null | undefined {
  if (UNKNOWN_COUNT.test(cell)) return null;
  const digits = COUNT.exec(cell.normalize('NFKC'))?.[1]?.replace(/\D/g, '');
  return digits && Number(digits) <= MAX_COUNT ? Number(digits) : undefined;
}
