import { and, eq, gt, isNotNull, isNull, lte, or, type SQL, sql } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { splitPrizes } from '../../core/prizes/split-prizes.ts';
import { contests } from '../../platform/database/schema/contests.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
} from '../../platform/http/pagination.ts';
import { type ContestState, getContestState } from './contest-rules.ts';
import { findOwnEntry } from './own-entry-queries.ts';
import { listWinners, publishedEntryCount } from './public-entry-queries.ts';
import type { ContestDetail, ContestListQuery, ContestSummary } from './schemas.ts';

/** The SQL counterpart of `getContestState`. */
export function isContestInState(state: ContestState, now: Date): SQL | undefined {
  switch (state) {
    case 'upcoming':
      return and(isNull(contests.cancelReason), gt(contests.startsAt, now));
    case 'open':
      return and(
        isNull(contests.cancelReason),
        lte(contests.startsAt, now),
        gt(contests.endsAt, now)
      );
    case 'finished':
      return or(isNotNull(contests.cancelReason), lte(contests.endsAt, now));
  }
}

async function selectContests(
  dependencies: Dependencies,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<{ summary: ContestSummary; rulesMd: string }[]> {
  const { database, clock } = dependencies;
  const rows = await database
    .select({
      contest: contests,
      cover: photoColumns,
      entryCount: sql<number>`coalesce(${contests.finalEntryCount}, ${publishedEntryCount})`,
    })
    .from(contests)
    .innerJoin(media, eq(media.id, contests.coverId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);

  return rows.map(({ contest, cover, entryCount }) => ({
    rulesMd: contest.rulesMd,
    summary: {
      id: contest.id,
      title: contest.title,
      cover: toPhoto(dependencies, cover),
      prizes: splitPrizes(contest.prizes),
      state: getContestState(contest, clock.now()),
      startsAt: contest.startsAt,
      endsAt: contest.endsAt,
      resultsAt: contest.resultsAt,
      cancelReason: contest.cancelReason,
      entryCount,
    },
  }));
}

/** Each list starts with the contest whose next or last event is closest to now. */
export async function listContests(
  dependencies: Dependencies,
  { state, cursor }: ContestListQuery
): Promise<Page<ContestSummary>> {
  const sortField = state === 'upcoming' ? 'startsAt' : 'endsAt';
  const keyset = createKeyset(
    [contests[sortField], contests.id],
    state === 'finished' ? 'desc' : 'asc',
    cursor
  );
  const condition = and(isContestInState(state, dependencies.clock.now()), keyset.condition);
  const rows = await selectContests(dependencies, condition, keyset.order);
  return createPage(
    rows.map(row => row.summary),
    contest => [contest[sortField], contest.id]
  );
}

export async function getContest(
  dependencies: Dependencies,
  viewerId: string | undefined,
  contestId: string
): Promise<ContestDetail> {
  const [contest] = await selectContests(dependencies, eq(contests.id, contestId));
  if (!contest) throw createNotFoundError('Contest', contestId);
  return {
    ...contest.summary,
    rulesMd: contest.rulesMd,
    winners: contest.summary.resultsAt ? await listWinners(dependencies, viewerId, contestId) : [],
    ownEntry: viewerId ? await findOwnEntry(dependencies, viewerId, contestId) : null,
  };
}
