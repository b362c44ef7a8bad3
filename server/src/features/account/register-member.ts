import { eq } from 'drizzle-orm';
import { awardFoundingBadge } from '../../core/badges/award-badges.ts';
import { isConstraintViolation } from '../../platform/database/results.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';

const RESERVED_HANDLES = ['admin', 'staff', 'deskglow'];

export async function registerMember(
  { database, clock }: Dependencies,
  userId: string,
  handle: string
): Promise<void> {
  const handleTakenError = new AppError(
    409,
    'handle_taken',
    `The handle ${handle} is not available.`
  );
  if (RESERVED_HANDLES.includes(handle)) throw handleTakenError;

  await database.transaction(async transaction => {
    // An account that inherited a suspension may register: staff need a handle to lift it.
    const [user] = await lockUsers(transaction, [userId]);
    if (!user || user.deletedAt)
      throw new AppError(401, 'unauthorized', 'The account was deleted.');
    // A retry after a lost response succeeds again.
    if (user.handle === handle) return;
    if (user.handle)
      throw new AppError(409, 'already_registered', 'The account already has a handle.');

    await transaction
      .update(users)
      .set({ handle, registeredAt: clock.now() })
      .where(eq(users.id, userId))
      .catch((error: unknown) => {
        throw isConstraintViolation(error, 'users_handle_unique') ? handleTakenError : error;
      });
    await awardFoundingBadge(transaction, userId, clock.now());
  });
}
