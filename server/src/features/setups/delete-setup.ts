import { eq } from 'drizzle-orm';
import { updateReceivedHeartCounts } from '../../core/hearts/heart-counts.ts';
import { removeContentPhotos } from '../../core/media/photo-references.ts';
import { reports } from '../../platform/database/schema/reports.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { assertOwnSetup } from './own-setups.ts';

export function deleteSetup(
  { database, clock }: Dependencies,
  userId: string,
  setupId: string
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await assertOwnSetup(transaction, userId, setupId);
    await transaction.delete(setups).where(eq(setups.id, setupId));
    // A report can name the owner, and account deletion finds only those on existing content.
    await transaction.delete(reports).where(eq(reports.targetId, setupId));
    await removeContentPhotos(transaction, [setupId], clock.now());
    await updateReceivedHeartCounts(transaction, [userId]);
  });
}
