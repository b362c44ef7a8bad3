import { randomBytes } from 'node:crypto';
import { addHours } from 'date-fns';
import { media } from '../../platform/database/schema/media.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { MediaStore } from '../../platform/storage/media-store.ts';
import { getFileNames, MEDIA_ID_LENGTH, type PhotoRow } from './photo.ts';
import type { ProcessedImage } from './process-image.ts';

const UNREFERENCED_LIFETIME_HOURS = 24;

export async function writePhotoFiles(
  mediaStore: MediaStore,
  mediaId: string,
  image: ProcessedImage
): Promise<void> {
  const fileNames = getFileNames(mediaId);
  await Promise.all([
    mediaStore.write(fileNames.fullSize, image.fullSize),
    mediaStore.write(fileNames.thumbnail, image.thumbnail),
  ]);
}

/** `ownerId` is null for a photo that the server itself imports. */
export async function storePhoto(
  { database, mediaStore, clock }: Dependencies,
  ownerId: string | null,
  image: ProcessedImage
): Promise<PhotoRow> {
  const { thumbhash, width, height } = image;
  const photo = { id: randomBytes(MEDIA_ID_LENGTH / 2).toString('hex'), thumbhash, width, height };
  const now = clock.now();

  // The row comes first, so that the cleanup job also finds the files of a failed upload.
  await database.transaction(async transaction => {
    // The account may have been deleted while the image was being processed.
    if (ownerId) await lockActiveUser(transaction, ownerId);
    await transaction.insert(media).values({
      ...photo,
      ownerId,
      createdAt: now,
      expiresAt: addHours(now, UNREFERENCED_LIFETIME_HOURS),
    });
  });
  await writePhotoFiles(mediaStore, photo.id, image);
  return photo;
}
