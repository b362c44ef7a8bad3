import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import {
  isEligibleMember,
  isEntryPublished,
  isEntryVisible,
} from '../../core/visibility/predicates.ts';
import { contestResults, contests, entries } from '../../platform/database/schema/contests.ts';
import { media } from '../../platform/database/schema/media.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { ContestWinner, PublicEntry } from './schemas.ts';

/** A subquery for a statement on `contests`. */
export const publishedEntryCount = sql<number>`(select count(*)::integer from ${entries} where ${entries.contestId} = ${contests.id} and ${isEntryPublished})`;

/** Selects no name, phone or note: those belong to the owner and staff. */
async function selectPublicEntries(
  dependencies: Dependencies,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<PublicEntry[]> {
  const rows = await dependencies.database
    .select({
      id: entries.id,
      title: entries.title,
      submittedAt: entries.submittedAt,
      photo: photoColumns,
      member: memberColumns,
    })
    .from(entries)
    .innerJoin(users, eq(users.id, entries.userId))
    .innerJoin(media, eq(media.id, entries.photoId))
    .where(condition)
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);
  return rows.map(row => ({
    ...row,
    photo: toPhoto(dependencies, row.photo),
    member: toMemberSummary(dependencies, row.member),
  }));
}

async function listEntries(
  dependencies: Dependencies,
  contestId: string,
  filter: SQL | undefined,
  cursor: TimeCursor
): Promise<Page<PublicEntry>> {
  const keyset = createKeyset([entries.submittedAt, entries.id], 'desc', cursor);
  const condition = and(eq(entries.contestId, contestId), filter, keyset.condition);
  return createPage(await selectPublicEntries(dependencies, condition, keyset.order), entry => [
    entry.submittedAt,
    entry.id,
  ]);
}

export function listPublicEntries(
  dependencies: Dependencies,
  viewerId: string | undefined,
  contestId: string,
  cursor: TimeCursor
): Promise<Page<PublicEntry>> {
  return listEntries(dependencies, contestId, isEntryVisible(viewerId), cursor);
}

/** The entries that can win. Blocks are ignored, so that nobody can hide from or sway a judge. */
export const isCandidate = and(isEntryPublished, isEligibleMember);

export function listCandidates(
  dependencies: Dependencies,
  contestId: string,
  cursor: TimeCursor
): Promise<Page<PublicEntry>> {
  return listEntries(dependencies, contestId, isCandidate, cursor);
}

export async function listWinners(
  dependencies: Dependencies,
  viewerId: string | undefined,
  contestId: string
): Promise<ContestWinner[]> {
  const results = await dependencies.database
    .select()
    .from(contestResults)
    .where(eq(contestResults.contestId, contestId))
    .orderBy(contestResults.rank);
  const entryIds = results.flatMap(result => result.entryId ?? []);
  const visibleEntries = await selectPublicEntries(
    dependencies,
    and(inArray(entries.id, entryIds), isEntryVisible(viewerId))
  );

  return results.map(({ rank, entryId }) => ({
    rank,
    entry: visibleEntries.find(entry => entry.id === entryId) ?? null,
  }));
}
