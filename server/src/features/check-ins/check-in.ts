import { eq } from 'drizzle-orm';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { createLedgerEntry } from '../../core/ledger/create-ledger-entry.ts';
import { getCurrentStreak, hasCheckedInToday } from '../../core/streaks/streak.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { getVietnamDate } from '../../platform/vietnam-time.ts';
import type { CheckIn } from './schemas.ts';

const DAILY_REWARD = 5;
const STREAK_BONUS = 20;
const BONUS_INTERVAL_DAYS = 7;

export function getCheckInReward(streak: number): number {
  return DAILY_REWARD + (streak % BONUS_INTERVAL_DAYS === 0 ? STREAK_BONUS : 0);
}

export function checkIn({ database, clock }: Dependencies, userId: string): Promise<CheckIn> {
  return database.transaction(async transaction => {
    const user = await lockActiveUser(transaction, userId);
    const now = clock.now();
    const date = getVietnamDate(now);
    if (hasCheckedInToday(user, now)) {
      throw new AppError(409, 'already_checked_in', `The member has checked in on ${date}.`);
    }

    const streak = getCurrentStreak(user, now) + 1;
    const reward = getCheckInReward(streak);
    await transaction
      .update(users)
      .set({ streak, lastCheckInDate: date })
      .where(eq(users.id, userId));
    await createLedgerEntry(
      transaction,
      { userId, delta: reward, reason: 'checkin', referenceKey: date },
      now
    );
    await awardBadges(transaction, userId, ['dedicated'], now);
    return { streak, reward };
  });
}
