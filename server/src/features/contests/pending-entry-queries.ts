import { and, eq } from 'drizzle-orm';
import { toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isEntryAwaitingReview } from '../../core/visibility/predicates.ts';
import { contests, entries } from '../../platform/database/schema/contests.ts';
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
import { entryDetailColumns } from './own-entry-queries.ts';
import type { PendingEntry } from './schemas.ts';

/** The review queue, oldest first. */
export async function listPendingEntries(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<PendingEntry>> {
  const keyset = createKeyset([entries.submittedAt, entries.id], 'asc', cursor);
  const rows = await dependencies.database
    .select({ ...entryDetailColumns, member: memberColumns, contestTitle: contests.title })
    .from(entries)
    .innerJoin(contests, eq(contests.id, entries.contestId))
    .innerJoin(users, eq(users.id, entries.userId))
    .innerJoin(media, eq(media.id, entries.photoId))
    .where(and(isEntryAwaitingReview, keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);

  const items = rows.map(row => ({
    ...row,
    photo: toPhoto(dependencies, row.photo),
    member: toMemberSummary(dependencies, row.member),
  }));
  return createPage(items, entry => [entry.submittedAt, entry.id]);
}
