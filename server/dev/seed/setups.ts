import { subDays } from 'date-fns';
import { loadDemoPhoto } from '../demo-photos.ts';
import { createHeart, createSetup } from '../factories/setups.ts';
import { type SeedContext, seedHandles } from './members.ts';
import { seedGear, seedSetupData } from './setup-data.ts';

const memberHandles = seedHandles.filter(handle => handle !== 'mod_ha');

function getDemoPhotos(setupIndex: number): string[] {
  const prefix = `setup-${String(setupIndex + 1).padStart(2, '0')}`;
  return [`${prefix}-wide`, `${prefix}-detail`];
}

export async function seedSetups({ dependencies, now, userIds }: SeedContext): Promise<void> {
  // Image processing dominates, and can run in parallel while the writes cannot.
  await Promise.all(
    seedSetupData.flatMap((_setup, index) => getDemoPhotos(index)).map(loadDemoPhoto)
  );

  for (const [setupIndex, setupData] of seedSetupData.entries()) {
    const [ownerHandle, title, ageInDays, heartCount, gearKeys] = setupData;
    dependencies.clock.set(subDays(now, ageInDays));
    const { id: setupId } = await createSetup(dependencies, {
      userId: userIds[ownerHandle],
      title,
      demoPhotos: getDemoPhotos(setupIndex),
      gearItems: gearKeys.map(key => {
        const [category, brand, model, notes = ''] = seedGear[key];
        return { category, brand, model, notes };
      }),
    });

    // The senders rotate, and the test login leaves most setups without a heart.
    const senders = [...memberHandles, ...memberHandles]
      .slice((setupIndex * 4) % memberHandles.length)
      .filter(handle => handle !== ownerHandle && (handle !== 'linh_ng' || setupIndex % 3 === 0))
      .slice(0, heartCount);
    for (const [heartIndex, handle] of senders.entries()) {
      dependencies.clock.set(subDays(now, Math.ceil(ageInDays * (1 - heartIndex / heartCount))));
      await createHeart(dependencies, { userId: userIds[handle], setupId });
    }
  }
}
