import { and, eq, inArray, or } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { auditLog } from '../../platform/database/schema/audit-log.ts';
import { reports } from '../../platform/database/schema/reports.ts';

/** The actions whose `subject` is a title that the member wrote. */
const CONTENT_ACTIONS = ['content_hidden', 'content_restored', 'report_dismissed'] as const;

async function anonymizeReports(
  transaction: Transaction,
  userId: string,
  contentIds: string[]
): Promise<void> {
  const isAboutMember = inArray(reports.targetId, contentIds);
  const isFromMember = eq(reports.reporterId, userId);
  // The id order prevents a deadlock between the deletions of two members who reported each other.
  await transaction
    .select({ id: reports.id })
    .from(reports)
    .where(or(isAboutMember, isFromMember))
    .orderBy(reports.id)
    .for('update');

  await transaction.delete(reports).where(isAboutMember);
  // Staff still review an open report, by its target and category.
  await transaction.update(reports).set({ reporterId: null, reason: '' }).where(isFromMember);
}

/** Removes every free text by or about the member, because any of it can identify them. */
export async function anonymizeModerationRecords(
  transaction: Transaction,
  userId: string,
  contentIds: string[]
): Promise<void> {
  await anonymizeReports(transaction, userId, contentIds);

  const isAboutMember = eq(auditLog.memberId, userId);
  await transaction.update(auditLog).set({ reason: null }).where(isAboutMember);
  await transaction
    .update(auditLog)
    .set({ subject: '' })
    .where(and(isAboutMember, inArray(auditLog.action, CONTENT_ACTIONS)));
}
