import { eq } from 'drizzle-orm';
import { setContentPhotos, setContentPhotosHidden } from '../../core/media/photo-references.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { createNotFoundError } from '../../platform/errors.ts';

export type StoredPost = typeof groupPosts.$inferSelect;

export async function lockPost(transaction: Transaction, id: string): Promise<StoredPost> {
  const [post] = await transaction
    .select()
    .from(groupPosts)
    .where(eq(groupPosts.id, id))
    .for('no key update');
  if (!post) throw createNotFoundError('Post', id);
  return post;
}

/** The caller must have inserted or locked `post`. A hidden post's new image is hidden too. */
export async function setPostImage(
  transaction: Transaction,
  post: StoredPost,
  { imageId, senderId }: { imageId: string | null; senderId: string | null },
  now: Date
): Promise<void> {
  await setContentPhotos(
    transaction,
    { contentId: post.id, mediaIds: imageId ? [imageId] : [], senderId, isEditorial: true },
    now
  );
  if (post.hiddenAt) await setContentPhotosHidden(transaction, post.id, true);
  await transaction.update(groupPosts).set({ imageId }).where(eq(groupPosts.id, post.id));
}
