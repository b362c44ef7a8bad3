import { and, eq, inArray } from 'drizzle-orm';
import { cancelRedemption } from '../../core/redemptions/cancel-redemption.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';

/** A tracking code leads to the recipient, and a cancellation reason may name them. */
const ERASED_DETAILS = { address: null, trackingCode: null, cancelReason: null };

/** Cancels what has not shipped, and erases the recipient from every redemption and prize. */
export async function cancelDeliveries(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const requested = await transaction
    .select({ id: redemptions.id })
    .from(redemptions)
    .where(and(eq(redemptions.userId, userId), eq(redemptions.status, 'requested')))
    .orderBy(redemptions.giftId);
  for (const { id } of requested) await cancelRedemption(transaction, id, null, now);
  await transaction.update(redemptions).set(ERASED_DETAILS).where(eq(redemptions.userId, userId));

  await transaction
    .update(prizes)
    .set({ status: 'cancelled' })
    .where(and(eq(prizes.userId, userId), inArray(prizes.status, ['unclaimed', 'requested'])));
  await transaction.update(prizes).set(ERASED_DETAILS).where(eq(prizes.userId, userId));
}
