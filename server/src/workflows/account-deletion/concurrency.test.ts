import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createAddress } from '../../../dev/factories/addresses.ts';
import { createContest } from '../../../dev/factories/contests.ts';
import { createGift, createRedemption } from '../../../dev/factories/gifts.ts';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { createReport } from '../../../dev/factories/moderation.ts';
import { createPhoto } from '../../../dev/factories/photos.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { waitForBlockedQueries } from '../../../test/locks.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { announceOpenedContests } from '../../features/contests/announce-opened-contests.ts';
import { gifts } from '../../platform/database/schema/gifts.ts';
import { notifications } from '../../platform/database/schema/notifications.ts';
import { hearts, setups } from '../../platform/database/schema/setups.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';

const { dependencies, database, actAs } = await createTestApp();

/** Queues the requests, in order, behind the member's lock, and then releases it. */
async function sendQueued(userId, requests) {
  const responses = [];
  await database.transaction(async transaction => {
    await lockUsers(transaction, [userId]);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedQueries(database, responses.length);
    }
  });
  return (await Promise.all(responses)).map(response => response.status);
}

it('removes a heart that commits while the deletion waits for its lock', async () => {
  const member = await createMember(dependencies);
  const setup = await createSetup(dependencies);

  const statuses = await sendQueued(member.id, [
    () => actAs(member).put(`/setups/${setup.id}/heart`),
    () => actAs(member).delete('/me'),
  ]);

  expect(statuses).toEqual([200, 204]);
  expect(await database.select().from(setups)).toMatchObject([{ heartCount: 0 }]);
  expect(await database.select().from(users).where(eq(users.id, setup.userId))).toMatchObject([
    { receivedHeartCount: 0 },
  ]);
});

it('stores no heart, block or redemption that was queued behind the deletion', async () => {
  const member = await createMember(dependencies);
  const setup = await createSetup(dependencies);
  const [blocker, gift] = [await createMember(dependencies), await createGift(dependencies)];
  const address = await createAddress(dependencies, { userId: member.id });
  await grantPoints(dependencies, { userId: member.id, points: gift.cost });
  const redemption = { id: address.id, giftId: gift.id, addressId: address.id, cost: gift.cost };

  const statuses = await sendQueued(member.id, [
    () => actAs(member).delete('/me'),
    () => actAs(member).put(`/setups/${setup.id}/heart`),
    () => actAs(blocker).put(`/blocks/${member.id}`),
    () => actAs(member).post('/redemptions', redemption),
    () => actAs(member).delete('/me'),
  ]);

  expect(statuses).toEqual([204, 401, 404, 401, 204]);
  expect([await database.$count(hearts), await database.$count(blocks)]).toEqual([0, 0]);
  expect(await database.select().from(gifts)).toMatchObject([{ stock: 5 }]);
});

it('deletes members who share hearts and gifts without a deadlock', async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => createMember(dependencies)));
  const sharedGifts = [await createGift(dependencies), await createGift(dependencies)];
  for (const { id: userId } of members) {
    const setup = await createSetup(dependencies, { userId });
    for (const sender of members.filter(({ id }) => id !== userId)) {
      await createHeart(dependencies, { userId: sender.id, setupId: setup.id });
    }
    for (const gift of sharedGifts.reverse()) {
      await createRedemption(dependencies, { userId, giftId: gift.id });
    }
  }

  const responses = await Promise.all(members.map(member => actAs(member).delete('/me')));

  expect(responses.map(response => response.status)).toEqual([204, 204, 204, 204]);
  expect(await database.select().from(gifts)).toMatchObject([{ stock: 5 }, { stock: 5 }]);
});

it('deletes two members who reported each other without a deadlock', async () => {
  const members = [await createMember(dependencies), await createMember(dependencies)];
  for (const [reporter, target] of [members, members.toReversed()]) {
    await createReport(dependencies, {
      reporterId: reporter.id,
      targetType: 'user',
      targetId: target.id,
    });
  }

  // The table lock makes both deletions reach the reports at the same time.
  const responses = [];
  await database.transaction(async transaction => {
    await transaction.execute(sql`lock table reports`);
    responses.push(...members.map(member => actAs(member).delete('/me')));
    await waitForBlockedQueries(database, members.length);
  });

  expect((await Promise.all(responses)).map(response => response.status)).toEqual([204, 204]);
});

it('refuses a report that waits for the deletion of its target', async () => {
  const member = await createMember(dependencies);
  const reporter = await createMember(dependencies);
  const report = { targetType: 'user', targetId: member.id, reason: 'An advert' };

  const statuses = await sendQueued(member.id, [
    () => actAs(member).delete('/me'),
    () => actAs(reporter).post('/reports', report),
  ]);

  expect(statuses).toEqual([204, 404]);
});

it('skips the member in an announcement that starts during the deletion', async () => {
  const member = await createMember(dependencies);
  await createContest(dependencies);

  // The table lock pauses the deletion after it has marked the account.
  const operations = [];
  await database.transaction(async transaction => {
    await transaction.execute(sql`lock table reports`);
    operations.push(actAs(member).delete('/me'));
    await waitForBlockedQueries(database, 1);
    operations.push(announceOpenedContests(dependencies));
    await waitForBlockedQueries(database, 2);
  });
  await Promise.all(operations);

  expect(await database.$count(notifications, eq(notifications.userId, member.id))).toBe(0);
});

it('refuses an upload whose processing ends after the deletion', async () => {
  const member = await createMember(dependencies);
  await actAs(member).delete('/me');

  await expect(createPhoto(dependencies, { ownerId: member.id })).rejects.toMatchObject({
    code: 'unauthorized',
  });
});
