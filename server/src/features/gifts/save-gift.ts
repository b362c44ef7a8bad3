import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { setEditorialPhoto } from '../../core/media/photo-references.ts';
import { gifts } from '../../platform/database/schema/gifts.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { lockGift } from './lock-gift.ts';
import type { GiftInput, GiftUpdate } from './schemas.ts';

export function createGift(
  { database, clock }: Dependencies,
  staffId: string,
  { imageUrl: imageId, ...fields }: GiftInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    const id = randomUUID();
    const now = clock.now();
    await setEditorialPhoto(transaction, { contentId: id, mediaId: imageId, staffId }, now);
    await transaction.insert(gifts).values({ ...fields, id, imageId });
    await recordStaffAction(
      transaction,
      { staffId, action: 'gift_created', targetId: id, subject: fields.name },
      now
    );
    return { id };
  });
}

/** The stock is a compare-and-set, because members redeem while the form is open. */
export function updateGift(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  { previousStock, imageUrl: imageId, ...fields }: GiftUpdate
): Promise<void> {
  return database.transaction(async transaction => {
    const gift = await lockGift(transaction, id);
    const isStockEdited = fields.stock !== previousStock;
    if (isStockEdited && gift.stock !== previousStock) {
      throw new AppError(
        409,
        'stock_changed',
        `previousStock is ${previousStock}, but the stock is ${gift.stock}.`
      );
    }
    const stock = isStockEdited ? fields.stock : gift.stock;
    const now = clock.now();
    await setEditorialPhoto(transaction, { contentId: id, mediaId: imageId, staffId }, now);
    await transaction
      .update(gifts)
      .set({ ...fields, imageId, stock })
      .where(eq(gifts.id, id));
    await recordStaffAction(
      transaction,
      { staffId, action: 'gift_updated', targetId: id, subject: fields.name },
      now
    );
  });
}
