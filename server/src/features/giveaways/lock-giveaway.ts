import { and, eq, isNull } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import type { Giveaway } from './giveaway-rules.ts';

/** Neither drawn nor cancelled. */
export const isGiveawayUndecided = and(isNull(giveaways.drawnAt), isNull(giveaways.cancelReason));

/** Serializes tickets, edits and the draw. Lock any user rows before calling this. */
export async function lockGiveaway(
  transaction: Transaction,
  giveawayId: string
): Promise<Giveaway> {
  const [giveaway] = await transaction
    .select()
    .from(giveaways)
    .where(eq(giveaways.id, giveawayId))
    .for('no key update');
  if (!giveaway) throw createNotFoundError('Giveaway', giveawayId);
  return giveaway;
}

export async function lockUndecidedGiveaway(
  transaction: Transaction,
  giveawayId: string
): Promise<Giveaway> {
  const giveaway = await lockGiveaway(transaction, giveawayId);
  if (giveaway.drawnAt || giveaway.cancelReason) {
    throw new AppError(409, 'giveaway_decided', `Giveaway ${giveawayId} is drawn or cancelled.`);
  }
  return giveaway;
}
