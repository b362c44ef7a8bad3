import { reports } from '../../platform/database/schema/reports.ts';
import { assertActiveUser, lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { getTarget } from './get-target.ts';
import type { ReportInput } from './schemas.ts';

/** Ignores blocks, so that blocking someone cannot stop them from reporting you. */
export function submitReport(
  { database, clock }: Dependencies,
  reporterId: string,
  report: ReportInput
): Promise<void> {
  return database.transaction(async transaction => {
    const { ownerId } = await getTarget(transaction, report.targetType, report.targetId);
    if (ownerId === reporterId) {
      throw new AppError(422, 'cannot_report_self', 'The target belongs to the reporter.');
    }
    const users = await lockUsers(transaction, ownerId ? [reporterId, ownerId] : [reporterId]);
    assertActiveUser(users.find(user => user.id === reporterId));
    // The owner may have deleted the target while this transaction waited for the lock.
    await getTarget(transaction, report.targetType, report.targetId);
    // A repeated report succeeds and leaves the open one as it is, so that a retry is safe.
    await transaction
      .insert(reports)
      .values({ ...report, reporterId, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}
