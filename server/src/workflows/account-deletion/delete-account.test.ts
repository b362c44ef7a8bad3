import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createContest } from '../../../dev/factories/contests.ts';
import { createTicket } from '../../../dev/factories/giveaways.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createMemberWithHistory } from '../../../test/member-history.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { deleteExpiredPhotos } from '../../core/media/delete-expired-photos.ts';
import { publishResults } from '../../features/contests/publish-results.ts';
import { drawDueGiveaways } from '../../features/giveaways/draw-due-giveaways.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { users } from '../../platform/database/schema/users.ts';

const testApp = await createTestApp();
const { dependencies, database, clock, guest, actAs } = testApp;

const computeDigest = text => createHash('sha256').update(text).digest();

it('invalidates the access and refresh tokens', async () => {
  const member = await createMember(dependencies);

  expect((await actAs(member).delete('/me')).status).toBe(204);

  const { refreshToken } = member;
  expect((await actAs(member).get('/me')).status).toBe(401);
  expect((await guest.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

it('deletes an account that never registered', async () => {
  const member = await createMember(dependencies);
  await database.update(users).set({ handle: null, registeredAt: null });

  expect((await actAs(member).delete('/me')).status).toBe(204);
  expect(await database.select().from(users)).toMatchObject([{ email: null }]);
});

it('returns 404 for every photo at once, and removes the files in the next job', async () => {
  const { member, photos } = await createMemberWithHistory(testApp);
  const staff = actAs(await createStaff(dependencies));
  const urls = photos.flatMap(photo => [photo.url, photo.thumbnailUrl]);

  await actAs(member).delete('/me');

  for (const url of urls) expect((await staff.get(url)).status).toBe(404);
  await deleteExpiredPhotos(dependencies);
  for (const url of urls) {
    expect(await dependencies.mediaStore.read(url.split('/').at(-1))).toBeNull();
  }
});

it('keeps the editorial photos of a deleted staff account', async () => {
  const staff = await createStaff(dependencies);
  const contest = await createContest(dependencies, { staffId: staff.id });

  await actAs(staff).delete('/me');
  await deleteExpiredPhotos(dependencies);

  const { cover } = (await guest.get(`/contests/${contest.id}`)).body;
  expect((await guest.get(cover.url)).status).toBe(200);
});

it('removes the setups and corrects the heart counts of other members', async () => {
  const { member, otherSetup } = await createMemberWithHistory(testApp);

  await actAs(member).delete('/me');

  expect((await guest.get('/setups')).body.items).toMatchObject([
    { id: otherSetup.id, heartCount: 1 },
  ]);
  expect(await database.select().from(users).where(eq(users.id, otherSetup.userId))).toMatchObject([
    { receivedHeartCount: 1 },
  ]);
});

it('cancels unshipped redemptions and prizes, and returns the stock', async () => {
  const { member, redemption } = await createMemberWithHistory(testApp);

  await actAs(member).delete('/me');

  expect(await database.select().from(redemptions)).toMatchObject([{ status: 'cancelled' }]);
  expect((await guest.get(`/gifts/${redemption.giftId}`)).body.stock).toBe(5);
  const statuses = (await database.select().from(prizes)).map(prize => prize.status);
  expect(statuses.sort()).toEqual(['cancelled', 'cancelled', 'shipped']);
});

it('keeps only the rank of a winning entry', async () => {
  const { member, contest, entry } = await createMemberWithHistory(testApp);
  clock.set(contest.endsAt);
  await publishResults(dependencies, (await createStaff(dependencies)).id, contest.id, [entry.id]);

  await actAs(member).delete('/me');

  expect((await guest.get(`/contests/${contest.id}`)).body.winners).toMatchObject([
    { rank: 1, entry: null },
  ]);
});

it('keeps a past draw verifiable', async () => {
  const { member, giveaway } = await createMemberWithHistory(testApp);
  await createTicket(dependencies, { giveawayId: giveaway.id });
  await createTicket(dependencies, { giveawayId: giveaway.id });
  clock.set(giveaway.endsAt);
  await drawDueGiveaways(dependencies);

  await actAs(member).delete('/me');

  const { seedHash, seed, winner } = (await guest.get(`/giveaways/${giveaway.id}`)).body;
  const { items } = (await guest.get(`/giveaways/${giveaway.id}/tickets`)).body;
  expect(items).toHaveLength(3);
  expect(JSON.stringify(items)).not.toContain(member.handle);
  expect(computeDigest(seed).toString('hex')).toBe(seedHash);
  expect(Number(computeDigest(seed + giveaway.id).readBigUInt64BE() % 3n)).toBe(winner.index);
});
