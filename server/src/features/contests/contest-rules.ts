import type { contests } from '../../platform/database/schema/contests.ts';

export const CONTEST_STATES = ['upcoming', 'open', 'finished'] as const;

export type ContestState = (typeof CONTEST_STATES)[number];

type ContestSchedule = Pick<typeof contests.$inferSelect, 'startsAt' | 'endsAt' | 'cancelReason'>;

export function getContestState(
  { startsAt, endsAt, cancelReason }: ContestSchedule,
  now: Date
): ContestState {
  if (cancelReason !== null || now >= endsAt) return 'finished';
  return now < startsAt ? 'upcoming' : 'open';
}
