import { randomUUID } from 'node:crypto';
import type { ActivityType } from '../../src/core/missions/missions.ts';
import { recordActivity } from '../../src/core/missions/record-activity.ts';
import { getPreviousDate } from '../../src/core/streaks/streak.ts';
import { lockUsers } from '../../src/platform/database/user-locks.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createMember, type TestUser } from './users.ts';

/** A member whose last check-in was yesterday. */
export function createMemberWithStreak(
  dependencies: Dependencies,
  { streak }: { streak: number }
): Promise<TestUser> {
  return createMember(dependencies, {
    streak,
    lastCheckInDate: getPreviousDate(dependencies.clock.now()),
  });
}

/** Scores an action toward the missions, without performing the action. */
export function createActivity(
  { database, clock }: Dependencies,
  {
    userId,
    type,
    subjectId = randomUUID(),
  }: { userId: string; type: ActivityType; subjectId?: string }
): Promise<void> {
  return database.transaction(async transaction => {
    await lockUsers(transaction, [userId]);
    await recordActivity(transaction, { userId, type, subjectId }, clock.now());
  });
}
