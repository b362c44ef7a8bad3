import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { awardBadges } from '../../core/badges/award-badges.ts';
import { setContentPhotos } from '../../core/media/photo-references.ts';
import { recordActivity } from '../../core/missions/record-activity.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { gearItems, setupPhotos, setups } from '../../platform/database/schema/setups.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { assertOwnSetup, isOwnSetup } from './own-setups.ts';
import type { NewSetupInput, SetupInput } from './schemas.ts';
import { createSearchText } from './search-text.ts';

const MAX_SETUP_COUNT = 5;

async function writeSetup(
  transaction: Transaction,
  identity: { id: string; userId: string; clientId?: string },
  input: SetupInput,
  now: Date
): Promise<void> {
  const { id: setupId, userId } = identity;
  const mediaIds = input.photoUrls;
  await setContentPhotos(transaction, { contentId: setupId, mediaIds, senderId: userId }, now);

  const content = {
    title: input.title,
    coverId: getOnlyRow(mediaIds.slice(0, 1)),
    gearCount: input.gearItems.length,
    searchText: createSearchText(input),
    updatedAt: now,
  };
  await transaction
    .insert(setups)
    .values({ ...identity, ...content, createdAt: now })
    .onConflictDoUpdate({ target: setups.id, set: content });

  await transaction.delete(setupPhotos).where(eq(setupPhotos.setupId, setupId));
  await transaction
    .insert(setupPhotos)
    .values(mediaIds.map((mediaId, sortIndex) => ({ setupId, sortIndex, mediaId })));

  await transaction.delete(gearItems).where(eq(gearItems.setupId, setupId));
  if (input.gearItems.length === 0) return;
  await transaction
    .insert(gearItems)
    .values(input.gearItems.map((item, sortIndex) => ({ ...item, setupId, sortIndex })));
  await awardBadges(transaction, userId, ['complete_setup', 'multi_brand', 'collector'], now);
}

async function findIdByClientId(
  transaction: Transaction,
  userId: string,
  clientId: string
): Promise<string | undefined> {
  const [setup] = await transaction
    .select({ id: setups.id })
    .from(setups)
    .where(and(eq(setups.userId, userId), eq(setups.clientId, clientId)));
  return setup?.id;
}

/**
 * `clientId` never becomes the primary key: photo references are keyed by content id alone, so a
 * chosen id could replace the photos of a contest or of another member.
 */
export function createSetup(
  { database, clock }: Dependencies,
  userId: string,
  { id: clientId, ...input }: NewSetupInput
): Promise<{ id: string }> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    const now = clock.now();
    const existingId = clientId && (await findIdByClientId(transaction, userId, clientId));
    if (existingId) {
      // The member may have edited the form between the lost response and this retry.
      await assertOwnSetup(transaction, userId, existingId);
      await writeSetup(transaction, { id: existingId, userId }, input, now);
      return { id: existingId };
    }

    if ((await transaction.$count(setups, isOwnSetup(userId))) >= MAX_SETUP_COUNT) {
      throw new AppError(
        409,
        'setup_limit_reached',
        `A member has at most ${MAX_SETUP_COUNT} setups.`
      );
    }
    const id = randomUUID();
    await writeSetup(transaction, { id, userId, clientId }, input, now);
    await recordActivity(transaction, { userId, type: 'setup_created', subjectId: id }, now);
    return { id };
  });
}

export function updateSetup(
  { database, clock }: Dependencies,
  userId: string,
  setupId: string,
  input: SetupInput
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await assertOwnSetup(transaction, userId, setupId);
    await writeSetup(transaction, { id: setupId, userId }, input, clock.now());
  });
}
