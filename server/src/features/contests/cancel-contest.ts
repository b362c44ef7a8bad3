import { eq, inArray } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createNotifications } from '../../core/notifications/create-notification.ts';
import { contests, entries } from '../../platform/database/schema/contests.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { lockUndecidedContest } from './lock-contest.ts';

export function cancelContest(
  { database, clock }: Dependencies,
  staffId: string,
  contestId: string,
  reason: string
): Promise<void> {
  return database.transaction(async transaction => {
    const { title } = await lockUndecidedContest(transaction, contestId);
    await transaction
      .update(contests)
      .set({ cancelReason: reason })
      .where(eq(contests.id, contestId));

    const now = clock.now();
    const entrantIds = transaction
      .select({ id: entries.userId })
      .from(entries)
      .where(eq(entries.contestId, contestId));
    await createNotifications(
      transaction,
      inArray(users.id, entrantIds),
      { type: 'contest_cancelled', targetId: contestId, subject: title, detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      { staffId, action: 'contest_cancelled', targetId: contestId, subject: title, reason },
      now
    );
  });
}
