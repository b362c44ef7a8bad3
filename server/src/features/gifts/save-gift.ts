import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { setContentPhotos } from '../../core/media/photo-references.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { gifts } from '../../platform/database/schema/gifts.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { lockGift } from './lock-gift.ts';
import type { GiftInput, GiftUpdate } from './schemas.ts';

async function writeGift(
  transaction: Transaction,
  { staffId, action, id }: { staffId: string; action: 'gift_created' | 'gift_updated'; id: string },
  { imageUrl: imageId, ...fields }: GiftInput,
  now: Date
): Promise<void> {
  await setContentPhotos(
    transaction,
    { contentId: id, mediaIds: [imageId], senderId: staffId, isEditorial: true },
    now
  );
  if (action === 'gift_created') await transaction.insert(gifts).values({ id, imageId, ...fields });
  else
    await transaction
      .update(gifts)
      .set({ imageId, ...fields })
      .where(eq(gifts.id, id));
  await recordStaffAction(
    transaction,
    { staffId, action, targetId: id, subject: fields.name },
    now
  );
}

export function createGift(
  { database, clock }: Dependencies,
  staffId: string,
  input: GiftInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    const id = randomUUID();
    await writeGift(transaction, { staffId, action: 'gift_created', id }, input, clock.now());
    return { id };
  });
}

/** The stock is a compare-and-set, because members redeem while the form is open. */
export function updateGift(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  { previousStock, ...input }: GiftUpdate
): Promise<void> {
  return database.transaction(async transaction => {
    const gift = await lockGift(transaction, id);
    const isStockEdited = input.stock !== previousStock;
    if (isStockEdited && gift.stock !== previousStock) {
      throw new AppError(
        409,
        'stock_changed',
        `previousStock is ${previousStock}, but the stock is ${gift.stock}.`
      );
    }
    const stock = isStockEdited ? input.stock : gift.stock;
    await writeGift(
      transaction,
      { staffId, action: 'gift_updated', id },
      { ...input, stock },
      clock.now()
    );
  });
}
