import { and, eq, type SQL } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { contestResults, contests, entries } from '../../platform/database/schema/contests.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import { getContestState } from './contest-rules.ts';
import type { OwnEntry } from './schemas.ts';

/** For the owner and staff only. */
export const entryDetailColumns = {
  id: entries.id,
  code: entries.code,
  title: entries.title,
  photo: photoColumns,
  fullName: entries.fullName,
  phone: entries.phone,
  note: entries.note,
  submittedAt: entries.submittedAt,
};

async function selectOwnEntries(
  dependencies: Dependencies,
  userId: string,
  condition: SQL | undefined,
  order: SQL[] = []
): Promise<OwnEntry[]> {
  const rows = await dependencies.database
    .select({
      ...entryDetailColumns,
      status: entries.status,
      rejectReason: entries.rejectReason,
      hiddenAt: entries.hiddenAt,
      rank: contestResults.rank,
      contest: contests,
    })
    .from(entries)
    .innerJoin(contests, eq(contests.id, entries.contestId))
    .innerJoin(media, eq(media.id, entries.photoId))
    .leftJoin(contestResults, eq(contestResults.entryId, entries.id))
    .where(and(eq(entries.userId, userId), condition))
    .orderBy(...order)
    .limit(PAGE_QUERY_LIMIT);

  return rows.map(({ photo, hiddenAt, contest, ...entry }) => ({
    ...entry,
    photo: toPhoto(dependencies, photo),
    isHidden: hiddenAt !== null,
    contest: {
      id: contest.id,
      title: contest.title,
      state: getContestState(contest, dependencies.clock.now()),
    },
  }));
}

export async function listOwnEntries(
  dependencies: Dependencies,
  userId: string,
  cursor: TimeCursor
): Promise<Page<OwnEntry>> {
  const keyset = createKeyset([entries.submittedAt, entries.id], 'desc', cursor);
  const rows = await selectOwnEntries(dependencies, userId, keyset.condition, keyset.order);
  return createPage(rows, entry => [entry.submittedAt, entry.id]);
}

export async function findOwnEntry(
  dependencies: Dependencies,
  userId: string,
  contestId: string
): Promise<OwnEntry | null> {
  const [entry] = await selectOwnEntries(dependencies, userId, eq(entries.contestId, contestId));
  return entry ?? null;
}
