import { and, isNull } from 'drizzle-orm';
import { createNotifications } from '../../core/notifications/create-notification.ts';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import { contests } from '../../platform/database/schema/contests.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { isContestInState } from './contest-queries.ts';

export function announceOpenedContests({ database, clock }: Dependencies): Promise<void> {
  return database.transaction(async transaction => {
    const now = clock.now();
    const openedContests = await transaction
      .update(contests)
      .set({ announcedAt: now })
      .where(and(isNull(contests.announcedAt), isContestInState('open', now)))
      .returning();

    for (const { id, title } of openedContests) {
      await createNotifications(
        transaction,
        isEligibleMember,
        { type: 'contest_opened', targetId: id, subject: title },
        now
      );
    }
  });
}
