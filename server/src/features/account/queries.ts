import { and, eq, isNull } from 'drizzle-orm';
import { getThumbnailUrl } from '../../core/media/photo.ts';
import { getCurrentStreak, hasCheckedInToday } from '../../core/streaks/streak.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { addresses } from '../../platform/database/schema/addresses.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { userBadges } from '../../platform/database/schema/points.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { getPeriod } from '../../platform/vietnam-time.ts';
import type { Account, AccountCounts } from './schemas.ts';

export async function getAccount(dependencies: Dependencies, userId: string): Promise<Account> {
  const user = getOnlyRow(
    await dependencies.database.select().from(users).where(eq(users.id, userId))
  );
  const now = dependencies.clock.now();
  return {
    id: user.id,
    email: user.email,
    handle: user.handle,
    avatarUrl: user.avatarId && getThumbnailUrl(dependencies, user.avatarId),
    role: user.role,
    locale: user.locale,
    points: user.points,
    walletBalance: user.walletBalance,
    streak: getCurrentStreak(user, now),
    hasCheckedInToday: hasCheckedInToday(user, now),
    dayEndsAt: getPeriod('day', now).endsAt,
    isSuspended: user.suspendedAt !== null,
  };
}

export async function getAccountCounts(
  { database }: Dependencies,
  userId: string
): Promise<AccountCounts> {
  const { redemptionCount, prizeCount, ...counts } = getOnlyRow(
    await database
      .select({
        entryCount: database.$count(entries, eq(entries.userId, userId)),
        setupCount: database.$count(
          setups,
          and(eq(setups.userId, userId), isNull(setups.hiddenAt))
        ),
        redemptionCount: database.$count(redemptions, eq(redemptions.userId, userId)),
        prizeCount: database.$count(prizes, eq(prizes.userId, userId)),
        addressCount: database.$count(addresses, eq(addresses.userId, userId)),
        badgeCount: database.$count(userBadges, eq(userBadges.userId, userId)),
      })
      .from(users)
      .where(eq(users.id, userId))
  );
  return { ...counts, deliveryCount: redemptionCount + prizeCount };
}
