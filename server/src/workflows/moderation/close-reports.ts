import { and, eq, inArray } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import { getTarget } from './get-target.ts';

/** Closes every open report on `targetIds`, and returns the ids of those reports. */
export async function closeReports(
  transaction: Transaction,
  targetIds: string[],
  status: 'actioned' | 'dismissed'
): Promise<string[]> {
  const closedReports = await transaction
    .update(reports)
    .set({ status })
    .where(and(inArray(reports.targetId, targetIds), eq(reports.status, 'open')))
    .returning({ id: reports.id });
  return closedReports.map(report => report.id);
}

/** Dismisses the report together with the other open reports on its target. */
export function dismissReport(
  { database, clock }: Dependencies,
  staffId: string,
  reportId: string,
  reason: string
): Promise<void> {
  return database.transaction(async transaction => {
    const [report] = await transaction.select().from(reports).where(eq(reports.id, reportId));
    if (!report) throw createNotFoundError('Report', reportId);
    const { targetType, targetId } = report;
    const { ownerId, subject } = await getTarget(transaction, targetType, targetId);
    if (ownerId) await lockUsers(transaction, [ownerId]);

    if (!(await closeReports(transaction, [targetId], 'dismissed')).includes(reportId)) {
      throw new AppError(409, 'already_moderated', `Report ${reportId} is already closed.`);
    }
    await recordStaffAction(
      transaction,
      { staffId, action: 'report_dismissed', targetId, memberId: ownerId, subject, reason },
      clock.now()
    );
  });
}
