import { and, eq, inArray } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { createPrize } from '../../core/prizes/create-prize.ts';
import { splitPrizes } from '../../core/prizes/split-prizes.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { contestResults, contests, entries } from '../../platform/database/schema/contests.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { lockUndecidedContest } from './lock-contest.ts';
import { isCandidate, publishedEntryCount } from './public-entry-queries.ts';

interface Winner {
  entryId: string;
  userId: string;
  rank: number;
  prize: string;
}

type Contest = typeof contests.$inferSelect;

async function assertReadyForResults(
  transaction: Transaction,
  contest: Contest,
  now: Date
): Promise<void> {
  if (now < contest.endsAt) {
    throw new AppError(409, 'contest_not_ended', `Contest ${contest.id} has not reached endsAt.`);
  }
  const pendingCount = await transaction.$count(
    entries,
    and(eq(entries.contestId, contest.id), eq(entries.status, 'pending'))
  );
  if (pendingCount > 0) {
    throw new AppError(
      409,
      'entries_pending',
      `${pendingCount} entries of contest ${contest.id} await review.`
    );
  }
}

async function resolveWinners(
  transaction: Transaction,
  contest: Contest,
  entryIds: string[]
): Promise<Winner[]> {
  const candidates = await transaction
    .select({ id: entries.id, userId: entries.userId })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .where(and(eq(entries.contestId, contest.id), isCandidate));
  if (entryIds.length === 0 && candidates.length > 0) {
    throw new AppError(422, 'invalid_winners', 'entryIds must name at least one entry.');
  }

  const prizes = splitPrizes(contest.prizes);
  return entryIds.map((entryId, index) => {
    const userId = candidates.find(candidate => candidate.id === entryId)?.userId;
    const prize = prizes[index];
    if (!userId)
      throw new AppError(422, 'invalid_winners', `Entry ${entryId} cannot win this contest.`);
    if (!prize)
      throw new AppError(422, 'invalid_winners', `The contest has only ${prizes.length} prizes.`);
    return { entryId, userId, prize, rank: index + 1 };
  });
}

export function publishResults(
  { database, clock }: Dependencies,
  staffId: string,
  contestId: string,
  entryIds: string[]
): Promise<void> {
  return database.transaction(async transaction => {
    const owners = await transaction
      .select({ id: entries.userId })
      .from(entries)
      .where(inArray(entries.id, entryIds));
    await lockUsers(
      transaction,
      owners.map(owner => owner.id)
    );
    const contest = await lockUndecidedContest(transaction, contestId);
    const now = clock.now();
    await assertReadyForResults(transaction, contest, now);

    for (const { entryId, userId, rank, prize } of await resolveWinners(
      transaction,
      contest,
      entryIds
    )) {
      await transaction.insert(contestResults).values({ contestId, rank, entryId });
      await createPrize(
        transaction,
        { userId, source: 'contest', sourceId: contestId, sourceTitle: contest.title, name: prize },
        now
      );
      await awardBadges(transaction, userId, ['podium'], now);
    }
    await transaction
      .update(contests)
      .set({ resultsAt: now, finalEntryCount: publishedEntryCount })
      .where(eq(contests.id, contestId));
    await recordStaffAction(
      transaction,
      { staffId, action: 'contest_results_published', targetId: contestId, subject: contest.title },
      now
    );
  });
}
