import { and, desc, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { MAX_SORT_VALUE } from '../../core/cursors/numeric-cursor.ts';
import { type PhotoRow, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import type { Database } from '../../platform/database/client.ts';
import { definePreparedQuery } from '../../platform/database/prepared-query.ts';
import { media } from '../../platform/database/schema/media.ts';
import {
  gearItems,
  setups,
  toGearKey,
  toProductKey,
} from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createPage, type Page, PAGE_QUERY_LIMIT } from '../../platform/http/pagination.ts';
import { type SetupListQuery, type SetupSort, type SetupSummary } from './schemas.ts';
import { matchesSearch } from './search-text.ts';
import { isHeartedBy, setupColumns } from './setup-columns.ts';

interface SetupRow extends Omit<SetupSummary, 'cover' | 'member'> {
  cover: PhotoRow;
  member: Parameters<typeof toMemberSummary>[1];
}

interface PageQuery {
  execute(values: Record<string, unknown>): Promise<SetupRow[]>;
}

const sortFields = { hearts: 'heartCount', newest: 'createdAt', gear: 'gearCount' } as const;

/** Sorts before every row, so that the first page shares the statement of the later ones. */
const FIRST_CURSOR = [MAX_SORT_VALUE, 'ffffffff-ffff-ffff-ffff-ffffffffffff'] as const;

// Drizzle binds a numeric limit as a parameter, which makes PostgreSQL replan on every call.
// It renders SQL in that position as well, although its type admits only a placeholder.
const literalLimit = sql.raw(String(PAGE_QUERY_LIMIT)) as unknown as Placeholder;

function selectPage(
  database: Database,
  sort: SetupSort,
  filter?: SQL
): PageQuery & { prepare(name: string): PageQuery } {
  const viewerId = sql.placeholder('viewerId');
  const sortColumn = setups[sortFields[sort]];
  const sortType = sql.raw(sort === 'newest' ? 'timestamptz' : 'bigint');
  const isAfterCursor = sql`(${sortColumn}, ${setups.id}) < (${sql.placeholder('sortValue')}::${sortType}, ${sql.placeholder('setupId')})`;

  return database
    .select({ ...setupColumns, member: memberColumns, isHearted: isHeartedBy(viewerId) })
    .from(setups)
    .innerJoin(users, eq(users.id, setups.userId))
    .innerJoin(media, eq(media.id, setups.coverId))
    .where(and(isSetupVisible(viewerId), isAfterCursor, filter))
    .orderBy(desc(sortColumn), desc(setups.id))
    .limit(literalLimit);
}

const getGalleryQueries = definePreparedQuery(database => ({
  hearts: selectPage(database, 'hearts').prepare('gallery_by_hearts'),
  newest: selectPage(database, 'newest').prepare('gallery_by_newest'),
  gear: selectPage(database, 'gear').prepare('gallery_by_gear'),
}));

function usesGear(brand: string, model: string | undefined): SQL {
  const isMatch = model
    ? eq(gearItems.productKey, toProductKey(brand, model))
    : eq(gearItems.brandKey, toGearKey(brand));
  return sql`exists (select from ${gearItems} where ${gearItems.setupId} = ${setups.id} and ${isMatch})`;
}

function createFilter({ search, userId, brand, model }: SetupListQuery): SQL | undefined {
  return and(
    search ? matchesSearch(search) : undefined,
    userId ? eq(setups.userId, userId) : undefined,
    brand ? usesGear(brand, model) : undefined
  );
}

export async function listSetups(
  dependencies: Dependencies,
  viewerId: string | undefined,
  query: SetupListQuery
): Promise<Page<SetupSummary>> {
  const { database } = dependencies;
  const { sort, cursor: [sortValue, setupId] = FIRST_CURSOR } = query;
  const filter = createFilter(query);
  // A filter is planned per call: a common term is fastest on the sort index, a rare one on its own.
  const pageQuery = filter ? selectPage(database, sort, filter) : getGalleryQueries(database)[sort];
  const rows = await pageQuery.execute({
    viewerId: viewerId ?? null,
    sortValue: sort === 'newest' ? new Date(sortValue) : sortValue,
    setupId,
  });

  const summaries = rows.map(row => ({
    ...row,
    cover: toPhoto(dependencies, row.cover),
    member: toMemberSummary(dependencies, row.member),
  }));
  return createPage(summaries, setup => [Number(setup[sortFields[sort]]), setup.id]);
}
