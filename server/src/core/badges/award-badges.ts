import { isNotNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { type BadgeKey, userBadges } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { badgeRules } from './badge-rules.ts';

const FOUNDING_MEMBER_COUNT = 500;

/** Awards those of `badgeKeys` whose condition now holds. Call it after the triggering write. */
export async function awardBadges(
  transaction: Transaction,
  userId: string,
  badgeKeys: BadgeKey[],
  now: Date
): Promise<void> {
  for (const badgeKey of badgeKeys) {
    const { target, selectProgress } = badgeRules[badgeKey];
    await transaction.execute(sql`
      insert into ${userBadges} (user_id, badge_key, earned_at)
      select ${userId}, ${badgeKey}, ${now} where (${selectProgress(userId, now)}) >= ${target}
      on conflict do nothing
    `);
  }
}

/** Call it after the member's `registeredAt` is set. */
export async function awardFoundingBadge(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  // Serializes registrations, so that two of them cannot both be the 500th.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('founding_member'))`);
  const registrations = await transaction
    .select({ id: users.id })
    .from(users)
    .where(isNotNull(users.registeredAt))
    .limit(FOUNDING_MEMBER_COUNT + 1);
  if (registrations.length <= FOUNDING_MEMBER_COUNT) {
    await transaction
      .insert(userBadges)
      .values({ userId, badgeKey: 'founding_member', earnedAt: now });
  }
}
