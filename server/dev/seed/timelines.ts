import { subDays } from 'date-fns';
import { auditLog } from '../../src/platform/database/schema/audit-log.ts';
import { notifications } from '../../src/platform/database/schema/notifications.ts';
import type { SeedContext } from './members.ts';

const UNREAD_PERIOD_DAYS = 3;

function sortByCreationTime<Row extends { id: number; createdAt: Date }>(
  rows: Row[]
): (Omit<Row, 'id'> & { id: undefined })[] {
  return rows
    .toSorted(
      (first, second) =>
        first.createdAt.getTime() - second.createdAt.getTime() || first.id - second.id
    )
    .map(row => ({ ...row, id: undefined }));
}

/**
 * The inbox and the audit log are ordered by id, but each feature's seed writes its own history.
 * This inserts their rows again in time order, and marks old notifications as read and emailed.
 */
export async function reorderTimelines({ dependencies, now }: SeedContext): Promise<void> {
  const { database } = dependencies;
  const auditRecords = await database.delete(auditLog).returning();
  await database.insert(auditLog).values(sortByCreationTime(auditRecords));

  const unreadSince = subDays(now, UNREAD_PERIOD_DAYS);
  const notificationRows = await database.delete(notifications).returning();
  await database
    .insert(notifications)
    .values(
      sortByCreationTime(notificationRows).map(row =>
        row.createdAt < unreadSince ? { ...row, readAt: row.createdAt, isEmailPending: false } : row
      )
    );
}
