import { addDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createGiveaway, createTicket } from '../../../dev/factories/giveaways.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp, START_TIME } from '../../../test/test-app.ts';
import { auditLog } from '../../platform/database/schema/audit-log.ts';
import { notifications } from '../../platform/database/schema/notifications.ts';
import { announceOpenedGiveaways } from './announce-opened-giveaways.ts';
import { drawDueGiveaways } from './draw-due-giveaways.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

async function editGiveaway(id, changes) {
  const staff = actAs(await createStaff(dependencies));
  const { title, prize, rulesMd, endsAt, image } = (await guest.get(`/giveaways/${id}`)).body;
  const input = { title, prize, rulesMd, endsAt, imageUrl: image.url, ...changes };
  return staff.put(`/staff/giveaways/${id}`, input);
}

async function cancelGiveaway(id) {
  const staff = actAs(await createStaff(dependencies));
  return staff.post(`/staff/giveaways/${id}/cancellation`, { reason: 'No sponsor' });
}

describe('editing', () => {
  describe.each([
    ['prize', 'Keyboard'],
    ['endsAt', addDays(START_TIME, 9).toISOString()],
  ])('%s', (field, value) => {
    it('is allowed before the first ticket, and keeps the hash', async () => {
      const { id } = await createGiveaway(dependencies);
      const { seedHash } = (await guest.get(`/giveaways/${id}`)).body;

      await editGiveaway(id, { [field]: value });

      const { body } = await guest.get(`/giveaways/${id}`);
      expect(body).toMatchObject({ [field]: value, seedHash });
    });

    it('is refused once a ticket exists', async () => {
      const { id } = await createGiveaway(dependencies);
      await createTicket(dependencies, { giveawayId: id });

      expect((await editGiveaway(id, { [field]: value })).body.code).toBe('giveaway_terms_fixed');
    });
  });

  it('can still correct the title once a ticket exists', async () => {
    const { id } = await createGiveaway(dependencies);
    await createTicket(dependencies, { giveawayId: id });

    expect((await editGiveaway(id, { title: 'Renamed' })).status).toBe(204);
  });

  it('refuses an endsAt that is not in the future', async () => {
    const { id } = await createGiveaway(dependencies);

    expect((await editGiveaway(id, { endsAt: START_TIME })).body.code).toBe('draw_time_in_past');
  });
});

describe('cancelling', () => {
  it('sends the reason to the ticket owners and logs it', async () => {
    const { id } = await createGiveaway(dependencies);
    const { userId } = await createTicket(dependencies, { giveawayId: id });
    await createMember(dependencies);

    await cancelGiveaway(id);

    expect(await database.select().from(notifications)).toMatchObject([
      { userId, type: 'giveaway_cancelled', detail: 'No sponsor' },
    ]);
    expect(await database.select().from(auditLog).orderBy(auditLog.id)).toMatchObject([
      { action: 'giveaway_created' },
      { action: 'giveaway_cancelled', reason: 'No sponsor' },
    ]);
  });

  it('moves the giveaway to the finished list', async () => {
    const { id } = await createGiveaway(dependencies);

    await cancelGiveaway(id);

    expect((await guest.get('/giveaways')).body.items).toEqual([]);
    expect((await guest.get('/giveaways?state=finished')).body.items).toMatchObject([{ id }]);
  });

  it('is refused after the draw', async () => {
    const { id, endsAt } = await createGiveaway(dependencies);
    clock.set(endsAt);
    await drawDueGiveaways(dependencies);

    expect((await cancelGiveaway(id)).body.code).toBe('giveaway_decided');
  });
});

it('announces an open giveaway once to each member', async () => {
  const member = await createMember(dependencies);
  const { id } = await createGiveaway(dependencies);

  await Promise.all([1, 2].map(() => announceOpenedGiveaways(dependencies)));

  expect(await database.select().from(notifications)).toMatchObject([
    { userId: member.id, type: 'giveaway_opened', targetId: id },
  ]);
});
