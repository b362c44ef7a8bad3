import { getSetup } from '../../src/features/setups/get-setup.ts';
import { createSetup as saveSetup } from '../../src/features/setups/save-setup.ts';
import type { GearItemInput, HeartState, SetupDetail } from '../../src/features/setups/schemas.ts';
import { addHeart } from '../../src/features/setups/set-heart.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createPhoto } from './photos.ts';
import { createMember } from './users.ts';

interface SetupOptions {
  userId?: string;
  title?: string;
  gearItems?: Partial<GearItemInput>[];
  demoPhotos?: string[];
}

const DEFAULT_GEAR_ITEM: GearItemInput = {
  category: 'keyboard',
  brand: 'Keychron',
  model: 'Q1 Pro',
  notes: '',
};

/** One photo and one keyboard, by a new member, unless `options` say otherwise. */
export async function createSetup(
  dependencies: Dependencies,
  { userId, title = 'Walnut and brass', gearItems = [{}], demoPhotos }: SetupOptions = {}
): Promise<SetupDetail & { userId: string }> {
  const ownerId = userId ?? (await createMember(dependencies)).id;
  const photos = await Promise.all(
    (demoPhotos ?? [undefined]).map(demoPhoto => createPhoto(dependencies, { ownerId, demoPhoto }))
  );
  const { id } = await saveSetup(dependencies, ownerId, {
    title,
    photoUrls: photos.map(photo => photo.id),
    gearItems: gearItems.map(item => ({ ...DEFAULT_GEAR_ITEM, ...item })),
  });
  return { ...(await getSetup(dependencies, ownerId, id)), userId: ownerId };
}

/** From a new member, unless `userId` is given. */
export async function createHeart(
  dependencies: Dependencies,
  { userId, setupId }: { userId?: string; setupId: string }
): Promise<HeartState> {
  return addHeart(dependencies, userId ?? (await createMember(dependencies)).id, setupId);
}
