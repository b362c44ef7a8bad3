import { randomBytes, randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { setEditorialPhoto } from '../../core/media/photo-references.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { computeSha256 } from '../../platform/hashing.ts';
import { lockUndecidedGiveaway } from './lock-giveaway.ts';
import type { GiveawayInput } from './schemas.ts';

const SEED_BYTE_COUNT = 32;

function assertFutureDeadline(endsAt: Date, now: Date): void {
  if (endsAt <= now) {
    throw new AppError(422, 'draw_time_in_past', `endsAt must be after ${now.toISOString()}.`);
  }
}

export function createGiveaway(
  { database, clock }: Dependencies,
  staffId: string,
  { imageUrl: imageId, ...fields }: GiveawayInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    const now = clock.now();
    assertFutureDeadline(fields.endsAt, now);

    const id = randomUUID();
    const seed = randomBytes(SEED_BYTE_COUNT).toString('hex');
    await setEditorialPhoto(transaction, { contentId: id, mediaId: imageId, staffId }, now);
    await transaction
      .insert(giveaways)
      .values({ ...fields, id, imageId, seed, seedHash: computeSha256(seed), createdAt: now });
    await recordStaffAction(
      transaction,
      { staffId, action: 'giveaway_created', targetId: id, subject: fields.title },
      now
    );
    return { id };
  });
}

export function updateGiveaway(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  { imageUrl: imageId, ...fields }: GiveawayInput
): Promise<void> {
  return database.transaction(async transaction => {
    const giveaway = await lockUndecidedGiveaway(transaction, id);
    const now = clock.now();
    const isDeadlineChanged = fields.endsAt.getTime() !== giveaway.endsAt.getTime();
    if (giveaway.ticketCount > 0 && (isDeadlineChanged || fields.prize !== giveaway.prize)) {
      throw new AppError(
        409,
        'giveaway_terms_fixed',
        `endsAt and prize cannot change, because giveaway ${id} has tickets.`
      );
    }
    if (isDeadlineChanged) assertFutureDeadline(fields.endsAt, now);

    await setEditorialPhoto(transaction, { contentId: id, mediaId: imageId, staffId }, now);
    await transaction
      .update(giveaways)
      .set({ ...fields, imageId })
      .where(eq(giveaways.id, id));
    await recordStaffAction(
      transaction,
      { staffId, action: 'giveaway_updated', targetId: id, subject: fields.title },
      now
    );
  });
}
