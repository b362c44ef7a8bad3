import type { Schemas } from '@/api/types';

export type ContestPhase = 'upcoming' | 'open' | 'judging' | 'finished' | 'cancelled';

/** Splits the server's `finished` state by what became of the contest. */
export function getContestPhase({
  state,
  resultsAt,
  cancelReason,
}: Schemas['ContestSummary']): ContestPhase {
  if (state !== 'finished') return state;
  if (cancelReason !== null) return 'cancelled';
  return resultsAt ? 'finished' : 'judging';
}
