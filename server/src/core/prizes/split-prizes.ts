/** A contest stores one prize per line, rank 1 first. Empty lines are skipped. */
export function splitPrizes(prizes: string): string[] {
  return prizes
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '');
}
