import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

async function createMembers(pointValues) {
  const members = [];
  for (const points of pointValues) members.push(await createMember(dependencies, { points }));
  return members;
}

async function listAllRows(board = 'points') {
  const rows = [];
  let cursor = '';
  do {
    const { body } = await guest.get(`/leaderboard?board=${board}${cursor && `&cursor=${cursor}`}`);
    rows.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return rows;
}

const listRanks = async board => (await listAllRows(board)).map(row => row.rank);

const updateUser = (user, values, queryable = database) =>
  queryable.update(users).set(values).where(eq(users.id, user.id));

describe('GET /leaderboard', () => {
  it('gives equal scores one rank, with the older account first', async () => {
    const [fourth, second, first, third] = await createMembers([10, 50, 90, 50]);

    expect((await listAllRows()).map(row => [row.rank, row.member.id])).toEqual([
      [1, first.id],
      [2, second.id],
      [2, third.id],
      [4, fourth.id],
    ]);
  });

  it('keeps ranks and order across pages that split a tie', async () => {
    const members = await createMembers([90, ...Array(24).fill(50), 5, ...Array(20).fill(0)]);

    const rows = await listAllRows();

    expect(rows.map(row => row.member.id)).toEqual(members.map(member => member.id));
    expect(rows.map(row => row.rank)).toEqual([1, ...Array(24).fill(2), 26, ...Array(20).fill(27)]);
  });

  it('ranks the hearts board by received hearts', async () => {
    await createMember(dependencies, { points: 900, receivedHeartCount: 1 });
    await createMember(dependencies, { points: 5, receivedHeartCount: 8 });

    expect(await listAllRows('hearts')).toMatchObject([
      { rank: 1, score: 8, member: { points: 5 } },
      { rank: 2, score: 1, member: { points: 900 } },
    ]);
  });

  it('returns the own row of a member who is not on the page', async () => {
    const members = await createMembers([...Array(22).fill(50), 0]);

    const { body } = await actAs(members.at(-1)).get('/leaderboard');

    expect(body.items).toHaveLength(20);
    expect(body.ownRow).toMatchObject({ rank: 23, score: 0, member: { id: members.at(-1).id } });
  });

  it('lists neither staff nor unregistered accounts', async () => {
    const staff = await createStaff(dependencies, { points: 50 });
    await createMember(dependencies, { registeredAt: null });

    expect((await actAs(staff).get('/leaderboard')).body).toEqual({
      items: [],
      nextCursor: null,
      ownRow: null,
    });
  });

  it.each([
    ['suspension', { suspendedAt: clock.now() }],
    ['deletion', { deletedAt: clock.now() }],
    ['promotion to staff', { role: 'staff' }],
  ])('closes the gap on both boards after a %s, and reopens it when undone', async (_, values) => {
    const leader = await createMember(dependencies, { points: 90, receivedHeartCount: 9 });
    await createMember(dependencies, { points: 50, receivedHeartCount: 5 });

    await updateUser(leader, values);
    expect([await listRanks('points'), await listRanks('hearts')]).toEqual([[1], [1]]);

    await updateUser(leader, { suspendedAt: null, deletedAt: null, role: 'member' });
    expect([...(await listRanks('points')), ...(await listRanks('hearts'))]).toEqual([1, 2, 1, 2]);
  });

  it('shows two blocked members to each other as anonymous rows at the same ranks', async () => {
    const [blocker, blocked] = await createMembers([90, 50]);
    await database
      .insert(blocks)
      .values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: clock.now() });

    const { body } = await actAs(blocker).get('/leaderboard');

    expect(body.items[1]).toMatchObject({ rank: 2, score: 50, member: null });
    expect(JSON.stringify(body)).not.toContain(blocked.id);
    expect((await actAs(blocked).get('/leaderboard')).body.items[0].member).toBeNull();
  });

  it('keeps ranks exact after concurrent rewards', async () => {
    const members = await createMembers(Array(12).fill(5));

    await Promise.all(
      members.flatMap((member, index) =>
        Array.from({ length: index % 4 }, () =>
          grantPoints(dependencies, { userId: member.id, points: 5 })
        )
      )
    );

    expect(await listRanks()).toEqual([1, 1, 1, 4, 4, 4, 7, 7, 7, 10, 10, 10]);
  });

  it('keeps ranks exact when one statement changes or deletes many members', async () => {
    await database.execute(sql`insert into users (handle, locale, created_at, registered_at, points)
      select 'member_' || ordinal, 'vi', now(), now(), 5 * (ordinal % 3) from generate_series(1, 9) ordinal`);

    await database.execute(sql`update users set points = points + 5 where points < 10`);
    expect(await listRanks()).toEqual([1, 1, 1, 1, 1, 1, 7, 7, 7]);

    await database.execute(sql`delete from users where handle in ('member_1', 'member_2')`);
    expect(await listRanks()).toEqual([1, 1, 1, 1, 5, 5, 5]);
  });

  it('does not make a transaction wait for another that changes the same scores', async () => {
    const [rising, falling] = await createMembers([5, 10, 0]);

    await database.transaction(async firstTransaction => {
      await updateUser(rising, { points: 10 }, firstTransaction);
      await database.transaction(async secondTransaction => {
        await secondTransaction.execute(sql`set local lock_timeout = '1s'`);
        await updateUser(falling, { points: 5 }, secondTransaction);
      });
    });

    expect(await listRanks()).toEqual([1, 2, 3]);
  });

  it('rejects a cursor beyond the range of a score', async () => {
    const cursor = Buffer.from(JSON.stringify([2 ** 31, 0])).toString('base64url');

    expect((await guest.get(`/leaderboard?cursor=${cursor}`)).status).toBe(400);
  });
});
