import { eq, inArray } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createNotifications } from '../../core/notifications/create-notification.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { lockUndecidedGiveaway } from './lock-giveaway.ts';

export function cancelGiveaway(
  { database, clock }: Dependencies,
  staffId: string,
  giveawayId: string,
  reason: string
): Promise<void> {
  return database.transaction(async transaction => {
    const { title } = await lockUndecidedGiveaway(transaction, giveawayId);
    const now = clock.now();
    await transaction
      .update(giveaways)
      .set({ cancelReason: reason })
      .where(eq(giveaways.id, giveawayId));

    const ticketOwnerIds = transaction
      .select({ id: tickets.userId })
      .from(tickets)
      .where(eq(tickets.giveawayId, giveawayId));
    await createNotifications(
      transaction,
      inArray(users.id, ticketOwnerIds),
      { type: 'giveaway_cancelled', targetId: giveawayId, subject: title, detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      { staffId, action: 'giveaway_cancelled', targetId: giveawayId, subject: title, reason },
      now
    );
  });
}
