import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createGiveaway, createTicket } from '../../../dev/factories/giveaways.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { waitForBlockedQueries } from '../../../test/locks.ts';
import { createTestApp, DAY_MS, START_TIME } from '../../../test/test-app.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import { notifications } from '../../platform/database/schema/notifications.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import { computeSha256 } from '../../platform/hashing.ts';
import { drawDueGiveaways } from './draw-due-giveaways.ts';
import { computeWinnerIndex } from './giveaway-rules.ts';
import { lockGiveaway } from './lock-giveaway.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

const getDetail = async (id, client = guest) => (await client.get(`/giveaways/${id}`)).body;

/** A giveaway with one ticket, whose deadline has just passed. */
async function createDueGiveaway() {
  const { id, endsAt } = await createGiveaway(dependencies);
  const { userId } = await createTicket(dependencies, { giveawayId: id });
  clock.set(endsAt);
  return { id, userId };
}

describe('the draw formula', () => {
  const id = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';

  it('matches the test vector', () => {
    const seed = '00112233445566778899aabbccddeeff'.repeat(2);

    expect(computeSha256(seed)).toBe(
      '2a8abfa8cb9906290437854193ca6bca41d4d4e26d1d454bd66a35158095e737'
    );
    expect(computeWinnerIndex({ id, seed, ticketCount: 1000 })).toBe(940);
  });

  it('reads a digest whose first byte is 0x80 or more as unsigned', () => {
    const seed = 'ff'.repeat(32);

    expect(computeSha256(seed + id)).toMatch(/^b3ff2124963a1ea9/);
    expect(computeWinnerIndex({ id, seed, ticketCount: 1000 })).toBe(425);
  });
});

describe('the seed', () => {
  it.each(['open', 'drawing', 'cancelled'])('is in no response while %s', async status => {
    const staff = actAs(await createStaff(dependencies));
    const member = actAs(await createMember(dependencies));
    const { id, endsAt } = await createGiveaway(dependencies);
    const responses = [await member.post(`/giveaways/${id}/tickets`, { source: 'join' })];
    if (status !== 'open') clock.set(endsAt);
    if (status === 'cancelled') {
      await staff.post(`/staff/giveaways/${id}/cancellation`, { reason: 'No sponsor' });
      await drawDueGiveaways(dependencies);
    }

    for (const client of [guest, member, staff]) {
      for (const suffix of ['', '?state=finished', `/${id}`, `/${id}/tickets`]) {
        responses.push(await client.get(`/giveaways${suffix}`));
      }
    }
    responses.push(await staff.get('/staff/audit-log'), await member.get('/notifications'));

    const [{ seed, seedHash }] = await database.select().from(giveaways);
    expect(responses.filter(response => response.status !== 200)).toEqual([]);
    expect(JSON.stringify(responses)).not.toContain(seed);
    expect(await getDetail(id, staff)).toMatchObject({ status, seed: null, seedHash });
  });

  it('is revealed by the draw, and matches the hash published at creation', async () => {
    const { id } = await createDueGiveaway();
    const { seedHash } = await getDetail(id);

    await drawDueGiveaways(dependencies);

    const { seed } = await getDetail(id);
    expect(seed).toMatch(/^[0-9a-f]{64}$/);
    expect(computeSha256(seed)).toBe(seedHash);
  });
});

describe('drawDueGiveaways', () => {
  it('does nothing before endsAt', async () => {
    const { id } = await createDueGiveaway();
    clock.advance(-1);

    await drawDueGiveaways(dependencies);

    expect((await getDetail(id)).status).toBe('open');
  });

  it('awards one prize when it runs late and concurrently', async () => {
    const { id, userId } = await createDueGiveaway();
    clock.advance(3 * DAY_MS);

    await Promise.all([1, 2, 3].map(() => drawDueGiveaways(dependencies)));

    expect(await database.select().from(prizes)).toMatchObject([{ userId, sourceId: id }]);
    expect(await database.select().from(notifications)).toMatchObject([
      { userId, type: 'giveaway_won' },
    ]);
  });

  it('has no winner without tickets', async () => {
    const { id, endsAt } = await createGiveaway(dependencies);
    clock.set(endsAt);

    await drawDueGiveaways(dependencies);

    expect(await getDetail(id)).toMatchObject({ status: 'drawn', winner: null });
  });

  it('closes the giveaway also for a process whose clock is behind', async () => {
    const { id } = await createDueGiveaway();
    await drawDueGiveaways(dependencies);
    clock.set(START_TIME);

    await expect(createTicket(dependencies, { giveawayId: id })).rejects.toMatchObject({
      code: 'giveaway_closed',
    });
  });

  it('counts a ticket that its winner commits while the draw waits', async () => {
    const { id, userId } = await createDueGiveaway();
    const seed = Array.from({ length: 64 }, (_, index) => computeSha256(String(index))).find(
      candidate => computeWinnerIndex({ id, seed: candidate, ticketCount: 2 }) === 1
    );
    await database.update(giveaways).set({ seed });
    let draw;

    await database.transaction(async transaction => {
      await lockUsers(transaction, [userId]);
      draw = drawDueGiveaways(dependencies);
      await waitForBlockedQueries(database, 1);
      await lockGiveaway(transaction, id);
      await transaction.insert(tickets).values({
        giveawayId: id,
        userId,
        ticketIndex: 1,
        source: 'setup',
        createdAt: clock.now(),
      });
      await transaction.update(giveaways).set({ ticketCount: 2 });
    });
    await draw;

    expect(await getDetail(id)).toMatchObject({ ticketCount: 2, winnerTicketIndex: 1 });
  });

  it('keeps the result but awards nothing when the winner is deleted while it waits', async () => {
    const { id, userId } = await createDueGiveaway();
    let draw;

    await database.transaction(async transaction => {
      await lockUsers(transaction, [userId]);
      draw = drawDueGiveaways(dependencies);
      await waitForBlockedQueries(database, 1);
      await transaction.update(tickets).set({ userId: null });
      await transaction
        .update(users)
        .set({ email: null, deletedAt: clock.now() })
        .where(eq(users.id, userId));
    });
    await draw;

    expect((await getDetail(id)).winner).toEqual({ index: 0, member: null });
    expect(await database.$count(prizes)).toBe(0);
  });

  it('awards nothing to a winner who has become staff', async () => {
    const { userId } = await createDueGiveaway();
    await database.update(users).set({ role: 'staff' }).where(eq(users.id, userId));

    await drawDueGiveaways(dependencies);

    expect(await database.$count(prizes)).toBe(0);
  });
});

it('shows the winner anonymously only to a member who blocked them', async () => {
  const { id, userId } = await createDueGiveaway();
  const blocker = await createMember(dependencies);
  await database
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: userId, createdAt: clock.now() });

  await drawDueGiveaways(dependencies);

  expect((await getDetail(id, actAs(blocker))).winner).toEqual({ index: 0, member: null });
  expect((await getDetail(id)).winner.member.id).toBe(userId);
});
