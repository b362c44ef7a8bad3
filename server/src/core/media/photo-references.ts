import { and, eq, inArray, notExists, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { media, mediaReferences } from '../../platform/database/schema/media.ts';
import { AppError } from '../../platform/errors.ts';

interface ContentPhotos {
  contentId: string;
  /** Every photo that the content shows after this change. */
  mediaIds: string[];
  senderId: string | null;
  isEditorial?: boolean;
}

async function assertOwnUploads(
  transaction: Transaction,
  senderId: string | null,
  mediaIds: string[],
  now: Date
): Promise<void> {
  // The lock keeps the cleanup job from deleting an upload while it is being referenced.
  const uploads = await transaction
    .select()
    .from(media)
    .where(inArray(media.id, mediaIds))
    .for('no key update');
  const usableIds = uploads
    .filter(({ ownerId, expiresAt }) => ownerId === senderId && (!expiresAt || expiresAt > now))
    .map(upload => upload.id);
  const invalidId = mediaIds.find(mediaId => !usableIds.includes(mediaId));
  if (invalidId) {
    throw new AppError(
      422,
      'invalid_photo',
      `Photo ${invalidId} is expired or is not the sender's upload.`
    );
  }
}

async function expireUnreferenced(
  transaction: Transaction,
  removed: { mediaId: string }[],
  now: Date
): Promise<void> {
  if (removed.length === 0) return;
  const mediaIds = removed.map(reference => reference.mediaId);
  const references = transaction
    .select()
    .from(mediaReferences)
    .where(eq(mediaReferences.mediaId, media.id));
  await transaction
    .update(media)
    .set({ expiresAt: now })
    .where(and(inArray(media.id, mediaIds), notExists(references)));
}

/** Call this before saving content with photos. A photo that it drops returns 404 at once. */
export async function setContentPhotos(
  transaction: Transaction,
  { contentId, mediaIds, senderId, isEditorial = false }: ContentPhotos,
  now: Date
): Promise<void> {
  const isOfContent = eq(mediaReferences.contentId, contentId);
  const current = await transaction.select().from(mediaReferences).where(isOfContent);
  const addedIds = [...new Set(mediaIds)].filter(
    id => !current.some(({ mediaId }) => mediaId === id)
  );

  if (addedIds.length > 0) {
    await assertOwnUploads(transaction, senderId, addedIds, now);
    await transaction
      .insert(mediaReferences)
      .values(addedIds.map(mediaId => ({ contentId, mediaId, isEditorial })));
    await transaction.update(media).set({ expiresAt: null }).where(inArray(media.id, addedIds));
  }
  const removed = await transaction
    .delete(mediaReferences)
    .where(and(isOfContent, notInArray(mediaReferences.mediaId, mediaIds)))
    .returning();
  await expireUnreferenced(transaction, removed, now);
}

/** `setContentPhotos` for the single photo of a contest, gift or giveaway. */
export function setEditorialPhoto(
  transaction: Transaction,
  { contentId, mediaId, staffId }: { contentId: string; mediaId: string; staffId: string },
  now: Date
): Promise<void> {
  const photos = { contentId, mediaIds: [mediaId], senderId: staffId, isEditorial: true };
  return setContentPhotos(transaction, photos, now);
}

/** Call this when deleting content. Its photos return 404 at once, and a job removes the files. */
export async function removeContentPhotos(
  transaction: Transaction,
  contentIds: string[],
  now: Date
): Promise<void> {
  const removed = await transaction
    .delete(mediaReferences)
    .where(inArray(mediaReferences.contentId, contentIds))
    .returning();
  await expireUnreferenced(transaction, removed, now);
}

/** A hidden photo returns 404 to everyone but staff. */
export async function setContentPhotosHidden(
  transaction: Transaction,
  contentId: string,
  isHidden: boolean
): Promise<void> {
  await transaction
    .update(mediaReferences)
    .set({ isHidden })
    .where(eq(mediaReferences.contentId, contentId));
}
