import { beforeEach, expect, it } from 'vitest';
import { createRedemption } from '../../../dev/factories/gifts.ts';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { createMonthlyPrize } from '../../../dev/factories/prizes.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { closeDueMonths } from './close-due-months.ts';

const { dependencies, database, clock, guest, actAs } = await createTestApp();

const ELIGIBLE_MEMBERS_URL = '/staff/monthly-prizes/2027-01/eligible-members';
const FEBRUARY_START = '2027-01-31T17:00:00.000Z';
const CLOSING_TIME = '2027-01-31T18:00:00.000Z';

let staff;
beforeEach(async () => {
  staff = actAs(await createStaff(dependencies));
  await createMonthlyPrize(dependencies, { quantity: 2 });
});

async function createEarner(points, options) {
  const member = await createMember(dependencies, options);
  await grantPoints(dependencies, { userId: member.id, points });
  return member;
}

const getGain = async client => (await client.get('/monthly-prize')).body.gain;

it('shows a guest the prize and the threshold without a gain', async () => {
  expect((await guest.get('/monthly-prize')).body).toMatchObject({
    month: '2027-01',
    threshold: 1000,
    prize: { quantity: 2 },
    gain: null,
  });
});

it('counts neither a redemption nor its refund in the gain', async () => {
  const member = await createEarner(640);
  const { id } = await createRedemption(dependencies, { userId: member.id });
  expect(await getGain(actAs(member))).toBe(640);

  await actAs(member).post(`/redemptions/${id}/cancellation`);
  expect(await getGain(actAs(member))).toBe(640);
});

it('starts a new month at midnight in Vietnam', async () => {
  clock.set('2027-01-31T16:59:59.999Z');
  const member = await createEarner(999);
  clock.set(FEBRUARY_START);
  await grantPoints(dependencies, { userId: member.id, points: 5 });

  expect(await getGain(actAs(member))).toBe(5);
  expect((await staff.get(ELIGIBLE_MEMBERS_URL)).body.items).toEqual([]);
});

it('awards the highest gains, then the first to reach an equal gain', async () => {
  const lateMember = await createEarner(500, { handle: 'late' });
  await createEarner(1000, { handle: 'early' });
  await grantPoints(dependencies, { userId: lateMember.id, points: 500 });
  await createEarner(1200, { handle: 'highest' });

  clock.set(CLOSING_TIME);
  await closeDueMonths(dependencies);

  expect((await staff.get(ELIGIBLE_MEMBERS_URL)).body.items).toMatchObject([
    { handle: 'highest', gain: 1200, hasWon: true },
    { handle: 'early', gain: 1000, hasWon: true },
    { handle: 'late', gain: 1000, hasWon: false },
  ]);
});

it('awards nothing below the threshold, or to staff or suspended members', async () => {
  await createEarner(999);
  await createEarner(2000, { role: 'staff' });
  await createEarner(2000, { suspendedAt: clock.now() });

  clock.set(CLOSING_TIME);
  await closeDueMonths(dependencies);

  expect(await database.$count(prizes)).toBe(0);
});

it('closes a month only after its end, and once for concurrent runs', async () => {
  const winner = actAs(await createEarner(1000));
  await closeDueMonths(dependencies);
  expect(await database.$count(prizes)).toBe(0);

  clock.set(CLOSING_TIME);
  await Promise.all([closeDueMonths(dependencies), closeDueMonths(dependencies)]);
  await closeDueMonths(dependencies);

  expect((await winner.get('/me/deliveries')).body.items).toMatchObject([
    { source: 'monthly', sourceTitle: 'Phím Việt', status: 'unclaimed' },
  ]);
  expect((await winner.get('/notifications')).body.items).toMatchObject([{ type: 'monthly_won' }]);
});

it('pages members with equal gains in winning order', async () => {
  const expectedIds = [];
  for (let index = 0; index < 22; index++) expectedIds.push((await createEarner(1000)).id);

  const firstPage = (await staff.get(ELIGIBLE_MEMBERS_URL)).body;
  const secondPage = (await staff.get(`${ELIGIBLE_MEMBERS_URL}?cursor=${firstPage.nextCursor}`))
    .body;

  expect([...firstPage.items, ...secondPage.items].map(item => item.id)).toEqual(expectedIds);
});

it('refuses to change the prize of a month that has ended', async () => {
  clock.set(FEBRUARY_START);

  const response = await staff.put('/staff/monthly-prizes/2027-01', {
    sponsor: 'Other',
    name: 'Mouse',
    quantity: 9,
  });

  expect(response.body.code).toBe('month_ended');
});
