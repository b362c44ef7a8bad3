import { and, eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import type { EntryReview } from './schemas.ts';

export function reviewEntry(
  { database, clock }: Dependencies,
  staffId: string,
  entryId: string,
  review: EntryReview
): Promise<void> {
  return database.transaction(async transaction => {
    const [owner] = await transaction
      .select({ id: entries.userId })
      .from(entries)
      .where(eq(entries.id, entryId));
    if (!owner) throw createNotFoundError('Entry', entryId);
    await lockUsers(transaction, [owner.id]);

    const reason = review.status === 'rejected' ? review.reason : null;
    // Of two concurrent reviews, only the first matches this condition.
    const [entry] = await transaction
      .update(entries)
      .set({ status: review.status, rejectReason: reason })
      .where(
        and(
          eq(entries.id, entryId),
          eq(entries.status, 'pending'),
          eq(entries.submittedAt, review.submittedAt)
        )
      )
      .returning();
    if (!entry)
      throw new AppError(409, 'entry_already_reviewed', `Entry ${entryId} was already reviewed.`);

    const now = clock.now();
    await awardBadges(transaction, owner.id, ['contender'], now);
    const outcome = `entry_${review.status}` as const;
    await createNotification(
      transaction,
      owner.id,
      { type: outcome, targetId: entry.contestId, subject: entry.title, detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      {
        staffId,
        action: outcome,
        targetId: entryId,
        memberId: owner.id,
        subject: entry.code,
        reason,
      },
      now
    );
  });
}
