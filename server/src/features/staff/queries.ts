import { and, count, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isReportQueued } from '../../core/reports/queue-predicate.ts';
import { isEntryAwaitingReview } from '../../core/visibility/predicates.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { auditLog } from '../../platform/database/schema/audit-log.ts';
import { contests, entries } from '../../platform/database/schema/contests.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type SequenceCursor,
} from '../../platform/http/pagination.ts';
import type { AuditRecord, QueueCounts } from './schemas.ts';

const staff = alias(users, 'staff');

export async function listAuditRecords(
  { database }: Dependencies,
  cursor: SequenceCursor
): Promise<Page<AuditRecord>> {
  const keyset = createKeyset([auditLog.id], 'desc', cursor);
  const rows = await database
    .select({
      id: auditLog.id,
      action: auditLog.action,
      subject: auditLog.subject,
      reason: auditLog.reason,
      staffHandle: staff.handle,
      memberHandle: users.handle,
      createdAt: auditLog.createdAt,
    })
    .from(auditLog)
    .leftJoin(staff, and(eq(staff.id, auditLog.staffId), isNull(staff.deletedAt)))
    .leftJoin(users, and(eq(users.id, auditLog.memberId), isNull(users.deletedAt)))
    .where(keyset.condition)
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows, record => [record.id]);
}

export async function getQueueCounts({ database }: Dependencies): Promise<QueueCounts> {
  const [pendingEntries, reportCount, redemptionCount, prizeCount] = await Promise.all([
    database
      .select({ count: count() })
      .from(entries)
      .innerJoin(contests, eq(contests.id, entries.contestId))
      .where(isEntryAwaitingReview),
    database.$count(reports, isReportQueued),
    database.$count(redemptions, eq(redemptions.status, 'requested')),
    database.$count(prizes, eq(prizes.status, 'requested')),
  ]);
  return {
    entryCount: getOnlyRow(pendingEntries).count,
    reportCount,
    shippingCount: redemptionCount + prizeCount,
  };
}
