import { eq } from 'drizzle-orm';
import { getThumbnailUrl } from '../../core/media/photo.ts';
import { getCurrentStreak, hasCheckedInToday } from '../../core/streaks/streak.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { getPeriod } from '../../platform/vietnam-time.ts';
import type { Account } from './schemas.ts';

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
