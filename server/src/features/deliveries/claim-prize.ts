import { and, eq } from 'drizzle-orm';
import { copyOwnAddress } from '../../core/addresses/address-copy.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { lockParticipant } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

/** A repeated claim succeeds and keeps the first address. */
export function claimPrize(
  { database, clock }: Dependencies,
  userId: string,
  prizeId: string,
  addressId: string
): Promise<void> {
  return database.transaction(async transaction => {
    await lockParticipant(transaction, userId);
    const now = clock.now();
    const [prize] = await transaction
      .select()
      .from(prizes)
      .where(and(eq(prizes.id, prizeId), eq(prizes.userId, userId)));
    if (!prize) throw createNotFoundError('Prize', prizeId);
    if (prize.status === 'requested' || prize.status === 'shipped') return;
    if (prize.status === 'cancelled' || now >= prize.claimDeadline) {
      throw new AppError(
        409,
        'prize_not_claimable',
        `Prize ${prizeId} is cancelled or past claimDeadline.`
      );
    }

    const address = await copyOwnAddress(transaction, userId, addressId);
    await transaction
      .update(prizes)
      .set({ status: 'requested', address, claimedAt: now })
      .where(eq(prizes.id, prizeId));
  });
}
