import { and, eq, sql } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import { definePreparedQuery } from '../../platform/database/prepared-query.ts';
import { media } from '../../platform/database/schema/media.ts';
import { gearItems, setupPhotos, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import type { SetupDetail } from './schemas.ts';
import { isHeartedBy, setupColumns } from './setup-columns.ts';

const getDetailQueries = definePreparedQuery(database => {
  const setupId = sql.placeholder('setupId');
  const viewerId = sql.placeholder('viewerId');
  const { category, brand, model, notes } = gearItems;
  return {
    setup: database
      .select({
        ...setupColumns,
        member: { ...memberColumns, points: users.points },
        isHearted: isHeartedBy(viewerId),
      })
      .from(setups)
      .innerJoin(users, eq(users.id, setups.userId))
      .innerJoin(media, eq(media.id, setups.coverId))
      .where(and(eq(setups.id, setupId), isSetupVisible(viewerId)))
      .prepare('setup'),
    photos: database
      .select(photoColumns)
      .from(setupPhotos)
      .innerJoin(media, eq(media.id, setupPhotos.mediaId))
      .where(eq(setupPhotos.setupId, setupId))
      .orderBy(setupPhotos.sortIndex)
      .prepare('setup_photos'),
    gear: database
      .select({ category, brand, model, notes })
      .from(gearItems)
      .where(eq(gearItems.setupId, setupId))
      .orderBy(gearItems.sortIndex)
      .prepare('setup_gear'),
  };
});

export async function getSetup(
  dependencies: Dependencies,
  viewerId: string | undefined,
  setupId: string
): Promise<SetupDetail> {
  const queries = getDetailQueries(dependencies.database);
  const [[setup], photos, gear] = await Promise.all([
    queries.setup.execute({ setupId, viewerId: viewerId ?? null }),
    queries.photos.execute({ setupId }),
    queries.gear.execute({ setupId }),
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
