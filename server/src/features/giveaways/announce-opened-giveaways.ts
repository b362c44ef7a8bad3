import { and, isNull } from 'drizzle-orm';
import { createNotifications } from '../../core/notifications/create-notification.ts';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { isGiveawayOpen } from './giveaway-queries.ts';

export function announceOpenedGiveaways({ database, clock }: Dependencies): Promise<void> {
  return database.transaction(async transaction => {
    const now = clock.now();
    const openedGiveaways = await transaction
      .update(giveaways)
      .set({ announcedAt: now })
      .where(and(isNull(giveaways.announcedAt), isGiveawayOpen(now)))
      .returning({ targetId: giveaways.id, subject: giveaways.title });

    for (const content of openedGiveaways) {
      await createNotifications(
        transaction,
        isEligibleMember,
        { type: 'giveaway_opened', ...content },
        now
      );
    }
  });
}
