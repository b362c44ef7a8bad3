import { readdir, readFile } from 'node:fs/promises';
import { getFileNames } from '../src/core/media/photo.ts';
import { type ProcessedImage, processImage } from '../src/core/media/process-image.ts';
import { writePhotoFiles } from '../src/core/media/store-photo.ts';
import { media } from '../src/platform/database/schema/media.ts';
import type { Dependencies } from '../src/platform/dependencies.ts';

const directory = new URL('demo-photos/', import.meta.url);
const imagesByName = new Map<string, Promise<ProcessedImage>>();

/** `name` is a file in `demo-photos/`, without its extension. */
export function loadDemoPhoto(name: string): Promise<ProcessedImage> {
  const image =
    imagesByName.get(name) ?? readFile(new URL(`${name}.webp`, directory)).then(processImage);
  imagesByName.set(name, image);
  return image;
}

/** A reboot can empty the temporary media directory. The thumbhash identifies each lost photo. */
export async function restoreDemoPhotos({ database, mediaStore }: Dependencies): Promise<void> {
  const names = (await readdir(directory)).map(fileName => fileName.replace('.webp', ''));

  for (const photo of await database.select().from(media)) {
    if (await mediaStore.read(getFileNames(photo.id).thumbnail)) continue;
    const images = await Promise.all(names.map(loadDemoPhoto));
    const image = images.find(({ thumbhash }) => thumbhash === photo.thumbhash);
    if (image) await writePhotoFiles(mediaStore, photo.id, image);
  }
}
