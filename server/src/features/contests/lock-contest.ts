import { eq } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { contests } from '../../platform/database/schema/contests.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

type Contest = typeof contests.$inferSelect;

/** Entries take a shared lock, so that they exclude staff changes but not each other. */
export async function lockContest(
  transaction: Transaction,
  contestId: string,
  strength: 'share' | 'no key update'
): Promise<Contest> {
  const [contest] = await transaction
    .select()
    .from(contests)
    .where(eq(contests.id, contestId))
    .for(strength);
  if (!contest) throw createNotFoundError('Contest', contestId);
  return contest;
}

/** Locks a contest that staff can still change: one with neither results nor a cancellation. */
export async function lockUndecidedContest(
  transaction: Transaction,
  contestId: string
): Promise<Contest> {
  const contest = await lockContest(transaction, contestId, 'no key update');
  if (contest.resultsAt || contest.cancelReason) {
    throw new AppError(409, 'contest_decided', `Contest ${contestId} has results or is cancelled.`);
  }
  return contest;
}
