import { eq } from 'drizzle-orm';
import { setContentPhotos } from '../../core/media/photo-references.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';

/** A null `avatarId` removes the avatar. */
export function setAvatar(
  { database, clock }: Dependencies,
  userId: string,
  avatarId: string | null
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await setContentPhotos(
      transaction,
      { contentId: userId, mediaIds: avatarId ? [avatarId] : [], senderId: userId },
      clock.now()
    );
    await transaction.update(users).set({ avatarId }).where(eq(users.id, userId));
  });
}
