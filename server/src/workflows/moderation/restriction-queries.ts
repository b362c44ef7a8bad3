import { and, desc, inArray, type SQL, sql } from 'drizzle-orm';
import { auditLog } from '../../platform/database/schema/audit-log.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type TimeCursor,
} from '../../platform/http/pagination.ts';
import type { Restriction } from './schemas.ts';
import { loadTargets } from './target-queries.ts';

const hiddenContent = sql.join(
  [setups, entries, groupPosts].map(
    table =>
      sql`select ${table.id}, ${table.hiddenAt} from ${table} where ${table.hiddenAt} is not null`
  ),
  sql` union all `
);

const suspendedMembers = sql`select ${users.id}, ${users.suspendedAt} from ${users} where ${users.suspendedAt} is not null and ${users.deletedAt} is null`;

/** `source` selects the id of each target, and the time at which it was restricted. */
async function listRestrictions(
  dependencies: Dependencies,
  source: SQL,
  cursor: TimeCursor
): Promise<Page<Restriction>> {
  const { database } = dependencies;
  const columns = { id: sql<string>`id`, createdAt: sql`created_at`.mapWith(auditLog.createdAt) };
  const keyset = createKeyset([columns.createdAt, columns.id], 'desc', cursor);
  const rows = await database
    .select(columns)
    .from(sql`(${source}) as restrictions (id, created_at)`)
    .where(keyset.condition)
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  const { items, nextCursor } = createPage(rows, row => [row.createdAt, row.id]);
  const targetIds = items.map(item => item.id);
  const [targets, records] = await Promise.all([
    loadTargets(dependencies, targetIds),
    database
      .selectDistinctOn([auditLog.targetId], { id: auditLog.targetId, reason: auditLog.reason })
      .from(auditLog)
      .where(
        and(
          inArray(auditLog.targetId, targetIds),
          inArray(auditLog.action, ['content_hidden', 'member_suspended'])
        )
      )
      .orderBy(auditLog.targetId, desc(auditLog.id)),
  ]);

  return {
    items: items.flatMap(item => {
      const target = targets.get(item.id);
      const reason = records.find(record => record.id === item.id)?.reason ?? null;
      return target ? { ...item, target, reason } : [];
    }),
    nextCursor,
  };
}

export function listHiddenContent(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<Restriction>> {
  return listRestrictions(dependencies, hiddenContent, cursor);
}

export function listSuspendedMembers(
  dependencies: Dependencies,
  cursor: TimeCursor
): Promise<Page<Restriction>> {
  return listRestrictions(dependencies, suspendedMembers, cursor);
}
