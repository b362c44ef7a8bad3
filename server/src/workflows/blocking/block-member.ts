import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { removeHearts } from '../../core/hearts/heart-counts.ts';
import { isMemberVisible } from '../../core/visibility/predicates.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';
import { assertActiveUser, lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

/** Every read of members' content loads the viewer's blocks, so their number is bounded. */
const MAX_BLOCK_COUNT = 1000;

function matchBlock(blockerId: string, blockedId: string): SQL | undefined {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
}

function removeHeartsToOwner(
  transaction: Transaction,
  senderId: string,
  ownerId: string
): Promise<void> {
  const setupIds = transaction
    .select({ id: setups.id })
    .from(setups)
    .where(eq(setups.userId, ownerId));
  return removeHearts(transaction, senderId, inArray(hearts.setupId, setupIds));
}

export async function blockMember(
  { database, clock }: Dependencies,
  blockerId: string,
  blockedId: string
): Promise<void> {
  if (blockerId === blockedId) {
    throw new AppError(422, 'cannot_block_self', 'userId must not be the signed-in member.');
  }
  await database.transaction(async transaction => {
    // A heart locks the same two rows, so it either commits first and is removed, or is refused.
    const members = await lockUsers(transaction, [blockerId, blockedId]);
    assertActiveUser(members.find(member => member.id === blockerId));
    if (await transaction.$count(blocks, matchBlock(blockerId, blockedId))) return;

    const isVisible = and(eq(users.id, blockedId), isMemberVisible(blockerId));
    if (!(await transaction.$count(users, isVisible))) {
      throw createNotFoundError('Member', blockedId);
    }
    if ((await transaction.$count(blocks, eq(blocks.blockerId, blockerId))) >= MAX_BLOCK_COUNT) {
      throw new AppError(
        409,
        'block_limit_reached',
        `A member can block at most ${MAX_BLOCK_COUNT} members.`
      );
    }

    await transaction.insert(blocks).values({ blockerId, blockedId, createdAt: clock.now() });
    await removeHeartsToOwner(transaction, blockerId, blockedId);
    await removeHeartsToOwner(transaction, blockedId, blockerId);
  });
}

/** Restores no hearts. */
export async function unblockMember(
  { database }: Dependencies,
  blockerId: string,
  blockedId: string
): Promise<void> {
  await database.delete(blocks).where(matchBlock(blockerId, blockedId));
}
