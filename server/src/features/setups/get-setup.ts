import { and, eq } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import { media } from '../../platform/database/schema/media.ts';
import { gearItems, setupPhotos, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import type { SetupDetail } from './schemas.ts';
import { isHeartedBy, setupColumns } from './setup-columns.ts';

export async function getSetup(
  dependencies: Dependencies,
  viewerId: string | undefined,
  setupId: string
): Promise<SetupDetail> {
  const { database } = dependencies;
  const { category, brand, model, notes } = gearItems;
  const [[setup], photos, gear] = await Promise.all([
    database
      .select({
        ...setupColumns,
        member: { ...memberColumns, points: users.points },
        isHearted: isHeartedBy(viewerId),
      })
      .from(setups)
      .innerJoin(users, eq(users.id, setups.userId))
      .innerJoin(media, eq(media.id, setups.coverId))
      .where(and(eq(setups.id, setupId), isSetupVisible(viewerId))),
    database
      .select(photoColumns)
      .from(setupPhotos)
      .innerJoin(media, eq(media.id, setupPhotos.mediaId))
      .where(eq(setupPhotos.setupId, setupId))
      .orderBy(setupPhotos.sortIndex),
    database
      .select({ category, brand, model, notes })
      .from(gearItems)
      .where(eq(gearItems.setupId, setupId))
      .orderBy(gearItems.sortIndex),
  ]);
  if (!setup) throw createNotFoundError('Setup', setupId);

  return {
    ...setup,
    cover: toPhoto(dependencies, setup.cover),
    member: { ...toMemberSummary(dependencies, setup.member), points: setup.member.points },
    photos: photos.map(photo => toPhoto(dependencies, photo)),
    gearItems: gear,
  };
}
