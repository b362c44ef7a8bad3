import { eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';

// The lock on a setup's owner guards both its `heartCount` and their `receivedHeartCount`.

/** Call this after a setup's hearts change, or it is hidden, restored or deleted. */
export async function updateReceivedHeartCounts(
  transaction: Transaction,
  ownerIds: string[]
): Promise<void> {
  await transaction
    .update(users)
    .set({
      receivedHeartCount: sql`(select coalesce(sum(${setups.heartCount}), 0) from ${setups} where ${setups.userId} = ${users.id} and ${setups.hiddenAt} is null)`,
    })
    .where(inArray(users.id, ownerIds));
}

/** Deletes one member's hearts that match `condition`, and corrects both counts. */
export async function removeHearts(
  transaction: Transaction,
  senderId: string,
  condition: SQL = sql`true`
): Promise<void> {
  const removed = await transaction
    .delete(hearts)
    .where(sql`${eq(hearts.userId, senderId)} and ${condition}`)
    .returning();
  if (removed.length === 0) return;

  const owners = await transaction
    .update(setups)
    .set({ heartCount: sql`${setups.heartCount} - 1` })
    .where(
      inArray(
        setups.id,
        removed.map(heart => heart.setupId)
      )
    )
    .returning({ id: setups.userId });
  await updateReceivedHeartCounts(
    transaction,
    owners.map(owner => owner.id)
  );
}
