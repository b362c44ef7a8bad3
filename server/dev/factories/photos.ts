import { type Photo, toPhoto } from '../../src/core/media/photo.ts';
import { storePhoto } from '../../src/core/media/store-photo.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { loadDemoPhoto } from '../demo-photos.ts';

/** An upload by `ownerId` that nothing references yet. */
export async function createPhoto(
  dependencies: Dependencies,
  { ownerId, demoPhoto = 'gift-mouse' }: { ownerId: string; demoPhoto?: string }
): Promise<Photo & { id: string }> {
  const photo = await storePhoto(dependencies, ownerId, await loadDemoPhoto(demoPhoto));
  return { id: photo.id, ...toPhoto(dependencies, photo) };
}
