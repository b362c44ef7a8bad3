import { and, eq } from 'drizzle-orm';
import { cancelRedemption } from '../../core/redemptions/cancel-redemption.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

/** A repeated cancellation succeeds and changes nothing. */
export function cancelOwnRedemption(
  { database, clock }: Dependencies,
  userId: string,
  id: string
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    const [redemption] = await transaction
      .select({ status: redemptions.status })
      .from(redemptions)
      .where(and(eq(redemptions.id, id), eq(redemptions.userId, userId)));
    if (!redemption) throw createNotFoundError('Redemption', id);
    if (redemption.status === 'shipped') {
      throw new AppError(409, 'already_shipped', `Redemption ${id} was shipped.`);
    }
    await cancelRedemption(transaction, id, null, clock.now());
  });
}
