import { and, desc, eq, or } from 'drizzle-orm';
import { photoColumns, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { isMemberVisible, isSetupVisible } from '../../core/visibility/predicates.ts';
import { media } from '../../platform/database/schema/media.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import type { Viewer } from '../../platform/http/viewer.ts';
import type { Profile } from './schemas.ts';

export async function getProfile(
  dependencies: Dependencies,
  viewer: Viewer | null,
  userId: string
): Promise<Profile> {
  const { database } = dependencies;
  // A suspended member still sees their own profile, without its setups.
  const isOwnProfile = viewer?.handle ? eq(users.id, viewer.id) : undefined;
  const [[member], covers] = await Promise.all([
    database
      .select({
        ...memberColumns,
        role: users.role,
        points: users.points,
        receivedHeartCount: users.receivedHeartCount,
        createdAt: users.createdAt,
      })
      .from(users)
      .where(and(eq(users.id, userId), or(isMemberVisible(viewer?.id), isOwnProfile))),
    database
      .select(photoColumns)
      .from(setups)
      .innerJoin(users, eq(users.id, setups.userId))
      .innerJoin(media, eq(media.id, setups.coverId))
      .where(and(eq(setups.userId, userId), isSetupVisible(viewer?.id)))
      .orderBy(desc(setups.heartCount), setups.createdAt),
  ]);
  if (!member) throw createNotFoundError('Member', userId);

  return {
    ...toMemberSummary(dependencies, member),
    cover: covers[0] ? toPhoto(dependencies, covers[0]) : null,
    isStaff: member.role === 'staff',
    points: member.points,
    receivedHeartCount: member.receivedHeartCount,
    setupCount: covers.length,
    createdAt: member.createdAt,
  };
}
