import { and, eq } from 'drizzle-orm';
import { copyOwnAddress } from '../../core/addresses/address-copy.ts';
import { createLedgerEntry } from '../../core/ledger/create-ledger-entry.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { gifts, redemptions } from '../../platform/database/schema/gifts.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { lockParticipant } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import { lockGift } from './lock-gift.ts';
import type { Redemption, RedemptionInput } from './schemas.ts';

const redemptionColumns = {
  id: redemptions.id,
  cost: redemptions.cost,
  status: redemptions.status,
  address: redemptions.address,
};

async function decrementStock(
  transaction: Transaction,
  giftId: string,
  expectedCost: number
): Promise<void> {
  const gift = await lockGift(transaction, giftId);
  if (!gift.isActive) throw createNotFoundError('Gift', giftId);
  if (gift.stock === 0) throw new AppError(409, 'out_of_stock', `Gift ${giftId} has no stock.`);
  if (gift.cost !== expectedCost) {
    throw new AppError(
      409,
      'cost_changed',
      `cost is ${expectedCost}, but the gift costs ${gift.cost}.`
    );
  }
  await transaction
    .update(gifts)
    .set({ stock: gift.stock - 1 })
    .where(eq(gifts.id, giftId));
}

export function redeemGift(
  { database, clock }: Dependencies,
  userId: string,
  { id, giftId, addressId, cost }: RedemptionInput
): Promise<Redemption> {
  return database.transaction(async transaction => {
    await lockParticipant(transaction, userId);
    const [firstResult] = await transaction
      .select(redemptionColumns)
      .from(redemptions)
      .where(
        and(eq(redemptions.id, id), eq(redemptions.userId, userId), eq(redemptions.giftId, giftId))
      );
    if (firstResult) return firstResult;

    const address = await copyOwnAddress(transaction, userId, addressId);
    await decrementStock(transaction, giftId, cost);
    const now = clock.now();
    const [redemption] = await transaction
      .insert(redemptions)
      .values({ id, userId, giftId, cost, address, status: 'requested', createdAt: now })
      .onConflictDoNothing()
      .returning(redemptionColumns);
    // Redemptions and prizes are listed together as deliveries, so an id must be unique in both.
    if (!redemption || (await transaction.$count(prizes, eq(prizes.id, id))) > 0) {
      throw new AppError(409, 'redemption_id_conflict', `id ${id} belongs to another delivery.`);
    }
    await createLedgerEntry(
      transaction,
      { userId, delta: -cost, reason: 'redeem', referenceKey: id },
      now
    );
    return redemption;
  });
}
