import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import { closeReports } from './close-reports.ts';
import type { SuspensionInput } from './schemas.ts';

async function closeMemberReports(transaction: Transaction, userId: string): Promise<void> {
  const contents = await transaction
    .select({ id: setups.id })
    .from(setups)
    .where(eq(setups.userId, userId))
    .unionAll(
      transaction.select({ id: entries.id }).from(entries).where(eq(entries.userId, userId))
    );
  await closeReports(transaction, [userId, ...contents.map(content => content.id)], 'actioned');
}

/** Suspending hides all of the member's content, so it also closes the reports on that content. */
export function setSuspension(
  { database, clock }: Dependencies,
  staffId: string,
  userId: string,
  { isSuspended, reason }: SuspensionInput
): Promise<void> {
  return database.transaction(async transaction => {
    const [member] = await lockUsers(transaction, [userId]);
    if (!member?.registeredAt || member.deletedAt) throw createNotFoundError('Member', userId);
    if (isSuspended && member.role === 'staff') {
      throw new AppError(422, 'cannot_suspend_staff', `Member ${userId} has the staff role.`);
    }
    const outcome = isSuspended ? 'suspended' : 'restored';
    if (isSuspended === (member.suspendedAt !== null)) {
      throw new AppError(409, 'already_moderated', `Member ${userId} is already ${outcome}.`);
    }

    const now = clock.now();
    await transaction
      .update(users)
      .set({ suspendedAt: isSuspended ? now : null })
      .where(eq(users.id, userId));
    if (isSuspended) await closeMemberReports(transaction, userId);
    await createNotification(
      transaction,
      userId,
      { type: `account_${outcome}`, targetId: userId, subject: '', detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      {
        staffId,
        action: `member_${outcome}`,
        targetId: userId,
        memberId: userId,
        subject: '',
        reason,
      },
      now
    );
  });
}
