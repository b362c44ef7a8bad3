import { and, eq } from 'drizzle-orm';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { removeHearts, updateReceivedHeartCounts } from '../../core/hearts/heart-counts.ts';
import { recordActivity } from '../../core/missions/record-activity.ts';
import { isSetupVisible } from '../../core/visibility/predicates.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import { assertActiveUser, lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import type { HeartState } from './schemas.ts';
import { isHeartedBy } from './setup-columns.ts';

type HeartTarget = HeartState & { ownerId: string };

async function getHeartTarget(
  transaction: Transaction,
  senderId: string,
  setupId: string
): Promise<HeartTarget> {
  const [target] = await transaction
    .select({
      ownerId: setups.userId,
      heartCount: setups.heartCount,
      isHearted: isHeartedBy(senderId),
    })
    .from(setups)
    .innerJoin(users, eq(users.id, setups.userId))
    .where(and(eq(setups.id, setupId), isSetupVisible(senderId)));
  if (!target) throw createNotFoundError('Setup', setupId);
  return target;
}

/** Reads under both members' locks: a block, a deletion or a heart may have just committed. */
async function lockHeartTarget(
  transaction: Transaction,
  senderId: string,
  setupId: string
): Promise<HeartTarget> {
  const owners = await transaction
    .select({ id: setups.userId })
    .from(setups)
    .where(eq(setups.id, setupId));
  const lockedUsers = await lockUsers(transaction, [senderId, ...owners.map(owner => owner.id)]);
  assertActiveUser(lockedUsers.find(user => user.id === senderId));
  return getHeartTarget(transaction, senderId, setupId);
}

export function addHeart(
  { database, clock }: Dependencies,
  userId: string,
  setupId: string
): Promise<HeartState> {
  return database.transaction(async transaction => {
    const { ownerId, ...state } = await lockHeartTarget(transaction, userId, setupId);
    if (ownerId === userId) {
      throw new AppError(409, 'own_setup', 'A member cannot heart their own setup.');
    }
    if (state.isHearted) return state;

    const now = clock.now();
    const heartCount = state.heartCount + 1;
    await transaction.insert(hearts).values({ userId, setupId, createdAt: now });
    await transaction.update(setups).set({ heartCount }).where(eq(setups.id, setupId));
    await updateReceivedHeartCounts(transaction, [ownerId]);
    await awardBadges(transaction, ownerId, ['crowd_favourite'], now);
    await recordActivity(transaction, { userId, type: 'heart_sent', subjectId: setupId }, now);
    return { heartCount, isHearted: true };
  });
}

export function removeHeart(
  { database }: Dependencies,
  userId: string,
  setupId: string
): Promise<HeartState> {
  return database.transaction(async transaction => {
    const { heartCount, isHearted } = await lockHeartTarget(transaction, userId, setupId);
    await removeHearts(transaction, userId, eq(hearts.setupId, setupId));
    return { heartCount: isHearted ? heartCount - 1 : heartCount, isHearted: false };
  });
}
