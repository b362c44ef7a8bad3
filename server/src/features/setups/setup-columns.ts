import { type SQL, sql } from 'drizzle-orm';
import { photoColumns } from '../../core/media/photo.ts';
import type { ViewerId } from '../../core/visibility/predicates.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';

/** Select these from a join of the cover as `media`. */
export const setupColumns = {
  id: setups.id,
  title: setups.title,
  heartCount: setups.heartCount,
  gearCount: setups.gearCount,
  createdAt: setups.createdAt,
  cover: photoColumns,
};

export function isHeartedBy(viewerId: ViewerId): SQL<boolean> {
  if (!viewerId) return sql`false`;
  // A scalar subquery is one lookup per row. EXISTS may instead hash all of the viewer's hearts.
  return sql`coalesce((select true from ${hearts} where ${hearts.userId} = ${viewerId} and ${hearts.setupId} = ${setups.id}), false)`;
}
