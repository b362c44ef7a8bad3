import { and, eq, isNotNull } from 'drizzle-orm';
import { removeHearts, updateReceivedHeartCounts } from '../../core/hearts/heart-counts.ts';
import { removeContentPhotos } from '../../core/media/photo-references.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { media } from '../../platform/database/schema/media.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { anonymizeModerationRecords } from './anonymize-moderation-records.ts';

/** The caller holds the locks of the member and of every owner of a setup that they hearted. */
export async function deleteContent(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  await removeHearts(transaction, userId);
  const deletedSetups = await transaction
    .delete(setups)
    .where(eq(setups.userId, userId))
    .returning({ id: setups.id });
  await updateReceivedHeartCounts(transaction, [userId]);
  // A ranked entry leaves its contest and rank in `contest_results`.
  const deletedEntries = await transaction
    .delete(entries)
    .where(eq(entries.userId, userId))
    .returning({ id: entries.id });

  // The member's own id identifies their avatar and the reports about them.
  const contentIds = [userId, ...[...deletedSetups, ...deletedEntries].map(({ id }) => id)];
  await anonymizeModerationRecords(transaction, userId, contentIds);

  await removeContentPhotos(transaction, contentIds, now);
  // A photo that is still referenced is editorial, such as a contest cover, and stays.
  const isOwnPhoto = eq(media.ownerId, userId);
  await transaction
    .update(media)
    .set({ expiresAt: now })
    .where(and(isOwnPhoto, isNotNull(media.expiresAt)));
  await transaction.update(media).set({ ownerId: null }).where(isOwnPhoto);
}
