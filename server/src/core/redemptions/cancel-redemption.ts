import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { gifts, redemptions } from '../../platform/database/schema/gifts.ts';
import { createLedgerEntry } from '../ledger/create-ledger-entry.ts';

/**
 * Refunds and restocks a `requested` redemption, and does nothing in any other status. The caller
 * holds the member's lock, and cancels several in `giftId` order, because each locks its gift.
 */
export async function cancelRedemption(
  transaction: Transaction,
  redemptionId: string,
  reason: string | null,
  now: Date
): Promise<void> {
  const [redemption] = await transaction
    .update(redemptions)
    .set({ status: 'cancelled', cancelReason: reason })
    .where(and(eq(redemptions.id, redemptionId), eq(redemptions.status, 'requested')))
    .returning();
  if (!redemption) return;

  const { userId, giftId, cost } = redemption;
  await transaction
    .update(gifts)
    .set({ stock: sql`${gifts.stock} + 1` })
    .where(eq(gifts.id, giftId));
  await createLedgerEntry(
    transaction,
    { userId, delta: cost, reason: 'refund', referenceKey: redemptionId },
    now
  );
}
