import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createGiveaway, createTicket } from '../../../dev/factories/giveaways.ts';
import { createHeart, createSetup } from '../../../dev/factories/setups.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, DAY_MS, MINUTE_MS } from '../../../test/test-app.ts';
import { computeEmailHash } from '../../core/members/email-hash.ts';
import { tickets } from '../../platform/database/schema/giveaways.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { blocks, users } from '../../platform/database/schema/users.ts';
import { getVietnamDate } from '../../platform/vietnam-time.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

const requestTicket = (member, giveawayId, source = 'join') =>
  actAs(member).post(`/giveaways/${giveawayId}/tickets`, { source });

const updateUser = (userId, columns) =>
  database.update(users).set(columns).where(eq(users.id, userId));

const completeTask = {
  check_in: userId => updateUser(userId, { lastCheckInDate: getVietnamDate(clock.now()) }),
  heart: async userId =>
    createHeart(dependencies, { userId, setupId: (await createSetup(dependencies)).id }),
  setup: userId => createSetup(dependencies, { userId }),
};

async function createJoinedGiveaway() {
  const { id } = await createGiveaway(dependencies);
  const member = await createMember(dependencies);
  await createTicket(dependencies, { giveawayId: id, userId: member.id });
  return { id, member };
}

describe('joining', () => {
  it('gives concurrent members gapless indexes from 0', async () => {
    const { id } = await createGiveaway(dependencies);
    const members = await Promise.all(Array.from({ length: 40 }, () => createMember(dependencies)));

    const responses = await Promise.all(members.map(member => requestTicket(member, id)));

    const indexes = responses.map(({ body }) => body.index).sort((left, right) => left - right);
    expect(indexes).toEqual([...members.keys()]);
    expect((await guest.get(`/giveaways/${id}`)).body.ticketCount).toBe(40);
  });

  it('gives one ticket and one mission reward for concurrent repeats', async () => {
    const { id } = await createGiveaway(dependencies);
    const member = await createMember(dependencies);

    const responses = await Promise.all([1, 2, 3].map(() => requestTicket(member, id)));

    expect(responses.map(({ body }) => body.index)).toEqual([0, 0, 0]);
    expect((await database.select().from(users).where(eq(users.id, member.id)))[0].points).toBe(10);
  });

  it('is refused from endsAt', async () => {
    const { id, endsAt } = await createGiveaway(dependencies);
    clock.set(endsAt);

    const { body } = await requestTicket(await createMember(dependencies), id);

    expect(body.code).toBe('giveaway_closed');
  });

  it('is refused to staff', async () => {
    const { id } = await createGiveaway(dependencies);

    const { body } = await requestTicket(await createStaff(dependencies), id);

    expect(body.code).toBe('staff_not_eligible');
  });

  it('is refused to a retained email, only in its own giveaway', async () => {
    const retainedGiveaway = await createGiveaway(dependencies);
    const otherGiveaway = await createGiveaway(dependencies);
    await database.insert(retainedEmails).values({
      emailHash: computeEmailHash(dependencies.authSecret, 'linh@example.com'),
      giveawayId: retainedGiveaway.id,
    });
    const member = await createMember(dependencies, { email: 'linh+again@example.com' });

    const { body } = await requestTicket(member, retainedGiveaway.id);

    expect(body.code).toBe('joined_before_deletion');
    expect((await requestTicket(member, otherGiveaway.id)).status).toBe(200);
  });
});

describe.each(['check_in', 'heart', 'setup'])('the %s bonus ticket', source => {
  it('is refused while the task is incomplete', async () => {
    const { id, member } = await createJoinedGiveaway();

    expect((await requestTicket(member, id, source)).body.code).toBe('bonus_task_incomplete');
  });

  it('is refused before joining', async () => {
    const { id } = await createGiveaway(dependencies);
    const member = await createMember(dependencies);
    await completeTask[source](member.id);

    expect((await requestTicket(member, id, source)).body.code).toBe('bonus_task_incomplete');
  });

  it('is issued once and outlasts the task', async () => {
    const { id, member } = await createJoinedGiveaway();
    await completeTask[source](member.id);

    await Promise.all([1, 2].map(() => requestTicket(member, id, source)));
    await database.delete(setups);
    clock.advance(DAY_MS);

    const { body } = await actAs(member).get(`/giveaways/${id}`);
    expect(body.ownTicketIndexes).toEqual([0, 1]);
    expect(body.bonusTasks).toContainEqual({ source, status: 'claimed' });
  });
});

it.each([
  ['heart', MINUTE_MS],
  ['check_in', DAY_MS],
])('does not count a %s from %i ms before joining', async (source, elapsedMs) => {
  const { id } = await createGiveaway(dependencies);
  const member = await createMember(dependencies);
  await completeTask[source](member.id);
  clock.advance(elapsedMs);
  await requestTicket(member, id);

  expect((await requestTicket(member, id, source)).body.code).toBe('bonus_task_incomplete');
});

describe('the ticket list', () => {
  it('pages through every index in order', async () => {
    const { id } = await createGiveaway(dependencies);
    await Promise.all(
      Array.from({ length: 25 }, () => createTicket(dependencies, { giveawayId: id }))
    );

    const { body: first } = await guest.get(`/giveaways/${id}/tickets`);
    const { body: second } = await guest.get(`/giveaways/${id}/tickets?cursor=${first.nextCursor}`);

    const indexes = [...first.items, ...second.items].map(ticket => ticket.index);
    expect(indexes).toEqual([...Array(25).keys()]);
  });

  it('keeps the tickets of blocked, suspended and deleted owners anonymous', async () => {
    const { id, member } = await createJoinedGiveaway();
    const joinAsNewMember = async () =>
      (await createTicket(dependencies, { giveawayId: id })).userId;
    await database
      .insert(blocks)
      .values({ blockerId: await joinAsNewMember(), blockedId: member.id, createdAt: clock.now() });
    await updateUser(await joinAsNewMember(), { suspendedAt: clock.now() });
    await database
      .update(tickets)
      .set({ userId: null })
      .where(eq(tickets.userId, await joinAsNewMember()));

    const { body } = await actAs(member).get(`/giveaways/${id}/tickets`);

    expect(body.items).toEqual([
      { index: 0, member: { id: member.id, handle: member.handle, avatarUrl: null } },
      { index: 1, member: null },
      { index: 2, member: null },
      { index: 3, member: null },
    ]);
  });
});
