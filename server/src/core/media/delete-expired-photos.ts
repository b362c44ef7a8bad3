import { inArray, lte } from 'drizzle-orm';
import { media } from '../../platform/database/schema/media.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { getFileNames } from './photo.ts';

const BATCH_SIZE = 50;

/** The rows go last, so that the next run repeats a batch whose files could not be deleted. */
function deleteBatch({ database, mediaStore, clock }: Dependencies): Promise<number> {
  return database.transaction(async transaction => {
    const photos = await transaction
      .select({ id: media.id })
      .from(media)
      .where(lte(media.expiresAt, clock.now()))
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const mediaIds = photos.map(photo => photo.id);
    const fileNames = mediaIds.flatMap(mediaId => Object.values(getFileNames(mediaId)));

    await Promise.all(fileNames.map(fileName => mediaStore.delete(fileName)));
    await transaction.delete(media).where(inArray(media.id, mediaIds));
    return mediaIds.length;
  });
}

export async function deleteExpiredPhotos(dependencies: Dependencies): Promise<void> {
  let deletedCount: number;
  do {
    deletedCount = await deleteBatch(dependencies);
  } while (deletedCount === BATCH_SIZE);
}
