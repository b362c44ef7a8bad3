import { and, eq, gte, inArray, isNull, sql, sum } from 'drizzle-orm';
import { EARNING_REASONS } from '../../core/ledger/create-ledger-entry.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { type BadgeKey, ledgerEntries, userBadges } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Celebration, PendingCelebrations } from './schemas.ts';

/** `since` is when the member signed in on the device, so that signing in replays nothing old. */
export async function getPendingCelebrations(
  { database }: Dependencies,
  userId: string,
  since: Date
): Promise<PendingCelebrations> {
  const recentPoints = database
    .select({ sum: sum(ledgerEntries.delta) })
    .from(ledgerEntries)
    .where(
      and(
        eq(ledgerEntries.userId, userId),
        gte(ledgerEntries.createdAt, since),
        inArray(ledgerEntries.reason, EARNING_REASONS)
      )
    );
  const pendingBadgeKeys = database
    .select({ badgeKey: userBadges.badgeKey })
    .from(userBadges)
    .where(
      and(
        eq(userBadges.userId, userId),
        gte(userBadges.earnedAt, since),
        isNull(userBadges.celebratedAt)
      )
    )
    .orderBy(userBadges.earnedAt, userBadges.badgeKey);

  return getOnlyRow(
    await database
      .select({
        badgeKeys: sql<BadgeKey[]>`array${pendingBadgeKeys}`,
        points: users.points,
        previousPoints: sql<number>`greatest(${users.celebratedPoints}, ${users.points} - coalesce(${recentPoints}, 0))::integer`,
      })
      .from(users)
      .where(eq(users.id, userId))
  );
}

/** Idempotent. It never covers a badge or points that the member has yet to earn. */
export async function recordCelebration(
  { database, clock }: Dependencies,
  userId: string,
  celebration: Celebration
): Promise<void> {
  if ('badgeKey' in celebration) {
    await database
      .update(userBadges)
      .set({ celebratedAt: clock.now() })
      .where(and(eq(userBadges.userId, userId), eq(userBadges.badgeKey, celebration.badgeKey)));
    return;
  }
  await database
    .update(users)
    .set({
      celebratedPoints: sql`greatest(${users.celebratedPoints}, least(${users.points}, ${celebration.points}))`,
    })
    .where(eq(users.id, userId));
}
