import { and, eq, sql } from 'drizzle-orm';
import { badgeRules } from '../../core/badges/badge-rules.ts';
import { isMemberVisible } from '../../core/visibility/predicates.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { BADGE_KEYS, type BadgeKey, userBadges } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { createNotFoundError } from '../../platform/errors.ts';
import type { Badge } from './schemas.ts';

async function getProgressByKey(
  { database, clock }: Dependencies,
  userId: string,
  badgeKeys: BadgeKey[]
): Promise<Partial<Record<BadgeKey, number | null>>> {
  const columns = badgeKeys.map(
    key =>
      sql`(${badgeRules[key].selectProgress(userId, clock.now())})::integer as ${sql.identifier(key)}`
  );
  const { rows } = await database.execute(sql`select ${sql.join(columns, sql`, `)}`);
  return getOnlyRow(rows);
}

/** Without a member, as for a guest, no badge has progress. */
export async function listBadges(
  dependencies: Dependencies,
  viewerId: string | undefined,
  userId = viewerId
): Promise<Badge[]> {
  const { database } = dependencies;
  const badges = BADGE_KEYS.map(key => ({
    key,
    target: badgeRules[key].target,
    progress: 0,
    earnedAt: null,
  }));
  if (!userId) return badges;

  const isVisible =
    userId === viewerId ||
    (await database.$count(users, and(eq(users.id, userId), isMemberVisible(viewerId)))) > 0;
  if (!isVisible) throw createNotFoundError('Member', userId);

  const earnedRows = await database.select().from(userBadges).where(eq(userBadges.userId, userId));
  const earnedAtByKey = new Map(earnedRows.map(row => [row.badgeKey, row.earnedAt]));
  const progressByKey = await getProgressByKey(
    dependencies,
    userId,
    BADGE_KEYS.filter(key => !earnedAtByKey.has(key))
  );

  return badges.map(({ key, target }) => {
    const earnedAt = earnedAtByKey.get(key) ?? null;
    // An earned badge stays complete when its condition stops holding.
    const progress = earnedAt ? target : Math.min(progressByKey[key] ?? 0, target);
    return { key, target, progress, earnedAt };
  });
}
