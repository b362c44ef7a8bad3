import { eq } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { cancelDeliveries } from './cancel-deliveries.ts';
import { deleteContent } from './delete-content.ts';
import { deletePersonalRecords } from './delete-personal-records.ts';
import { retainEmailHash } from './retain-email-hash.ts';

async function listHeartRecipientIds(transaction: Transaction, userId: string): Promise<string[]> {
  const owners = await transaction
    .selectDistinct({ id: setups.userId })
    .from(hearts)
    .innerJoin(setups, eq(setups.id, hearts.setupId))
    .where(eq(hearts.userId, userId));
  return owners.map(owner => owner.id);
}

/**
 * Returns false, having changed nothing, if the member hearted another owner's setup before the
 * locks were granted. Locking that owner now would break the id order.
 */
async function attemptDeletion(
  { clock, authSecret }: Dependencies,
  transaction: Transaction,
  userId: string
): Promise<boolean> {
  const lockedIds = new Set([userId, ...(await listHeartRecipientIds(transaction, userId))]);
  const user = (await lockUsers(transaction, [...lockedIds])).find(({ id }) => id === userId);
  // A concurrent request has already deleted the account.
  if (!user?.email) return true;
  const recipientIds = await listHeartRecipientIds(transaction, userId);
  if (recipientIds.some(id => !lockedIds.has(id))) return false;

  const now = clock.now();
  await retainEmailHash(transaction, authSecret, { ...user, email: user.email }, now);
  await cancelDeliveries(transaction, userId, now);
  // The row stays as a tombstone for the append-only ledger. Clearing the unique `email` waits for
  // every transaction that is inserting a reference to it, so the steps below see those rows too.
  await transaction
    .update(users)
    .set({ email: null, avatarId: null, streak: 0, lastCheckInDate: null, deletedAt: now })
    .where(eq(users.id, userId));
  await deleteContent(transaction, userId, now);
  await deletePersonalRecords(transaction, userId, user.email);
  return true;
}

/** Deletes an account in one transaction. Deleting it again changes nothing. */
export async function deleteAccount(dependencies: Dependencies, userId: string): Promise<void> {
  let isDeleted: boolean;
  do {
    isDeleted = await dependencies.database.transaction(transaction =>
      attemptDeletion(dependencies, transaction, userId)
    );
  } while (!isDeleted);
}
