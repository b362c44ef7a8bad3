import type { Transaction } from '../../platform/database/client.ts';
import { auditLog } from '../../platform/database/schema/audit-log.ts';

type StaffAction = Omit<typeof auditLog.$inferInsert, 'createdAt'>;

export async function recordStaffAction(
  transaction: Transaction,
  action: StaffAction,
  now: Date
): Promise<void> {
  await transaction.insert(auditLog).values({ ...action, createdAt: now });
}
