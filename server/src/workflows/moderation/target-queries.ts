import { eq, inArray, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type PhotoRow, toPhoto } from '../../core/media/photo.ts';
import { memberColumns, toMemberSummary } from '../../core/members/member-summary.ts';
import { contests, entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import { media } from '../../platform/database/schema/media.ts';
import type { ReportTargetType } from '../../platform/database/schema/reports.ts';
import { gearItems, setupPhotos, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { ModerationTarget } from './schemas.ts';

interface TargetRow extends Record<string, unknown> {
  type: ReportTargetType;
  id: string;
  title: string;
  details: string[];
  mediaIds: (string | null)[];
  ownerId: string | null;
  isHidden: boolean;
}

function selectTargets(ids: string[]): SQL {
  const isListed = (id: SQLWrapper): SQL => inArray(id, ids);
  return sql`
    select 'setup' as type, ${setups.id}, ${setups.title},
      array(
        select concat_ws(' · ', trim(${gearItems.brand} || ' ' || ${gearItems.model}), nullif(${gearItems.notes}, ''))
        from ${gearItems} where ${gearItems.setupId} = ${setups.id} order by ${gearItems.sortIndex}
      ) as details,
      array(
        select ${setupPhotos.mediaId}
        from ${setupPhotos} where ${setupPhotos.setupId} = ${setups.id} order by ${setupPhotos.sortIndex}
      ) as "mediaIds",
      ${setups.userId} as "ownerId", ${setups.hiddenAt} is not null as "isHidden"
    from ${setups} where ${isListed(setups.id)}
    union all
    select 'entry', ${entries.id}, ${entries.title}, array[${contests.title}],
      array[${entries.photoId}], ${entries.userId}, ${entries.hiddenAt} is not null
    from ${entries} join ${contests} on ${eq(contests.id, entries.contestId)} where ${isListed(entries.id)}
    union all
    select 'post', ${groupPosts.id}, ${groupPosts.excerpt}, array[${groupPosts.permalink}],
      array[${groupPosts.imageId}], null, ${groupPosts.hiddenAt} is not null
    from ${groupPosts} where ${isListed(groupPosts.id)}
    union all
    select 'user', ${users.id}, '', '{}', array[${users.avatarId}], ${users.id}, false
    from ${users} where ${isListed(users.id)} and ${users.deletedAt} is null`;
}

/** Loads what staff need to judge each target, ignoring blocks. Deleted targets are left out. */
export async function loadTargets(
  dependencies: Dependencies,
  ids: string[]
): Promise<Map<string, ModerationTarget>> {
  const { database } = dependencies;
  const { rows } = await database.execute<TargetRow>(selectTargets(ids));
  const allMediaIds = rows.flatMap(row => row.mediaIds).filter(mediaId => mediaId !== null);
  const ownerIds = rows.flatMap(row => row.ownerId ?? []);
  const [photos, owners] = await Promise.all([
    database.select().from(media).where(inArray(media.id, allMediaIds)),
    database
      .select({ ...memberColumns, role: users.role, suspendedAt: users.suspendedAt })
      .from(users)
      .where(inArray(users.id, ownerIds)),
  ]);

  function toTarget({ mediaIds, ownerId, ...row }: TargetRow): ModerationTarget {
    const owner = owners.find(({ id }) => id === ownerId);
    return {
      ...row,
      photos: mediaIds
        .flatMap((mediaId): PhotoRow | [] => photos.find(({ id }) => id === mediaId) ?? [])
        .map(photo => toPhoto(dependencies, photo)),
      owner: owner
        ? {
            ...toMemberSummary(dependencies, owner),
            isStaff: owner.role === 'staff',
            isSuspended: owner.suspendedAt !== null,
          }
        : null,
    };
  }
  return new Map(rows.map(row => [row.id, toTarget(row)]));
}
