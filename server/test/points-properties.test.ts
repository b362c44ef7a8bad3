import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { truncateTables } from '../dev/databases.ts';
import { createAddress } from '../dev/factories/addresses.ts';
import { createGift } from '../dev/factories/gifts.ts';
import { grantPoints } from '../dev/factories/ledger.ts';
import { createSetup } from '../dev/factories/setups.ts';
import { createMember, createStaff } from '../dev/factories/users.ts';
import { users } from '../src/platform/database/schema/users.ts';
import { listViolatedInvariants } from './invariants.ts';
import { createTestApp, HOUR_MS } from './test-app.ts';

const { dependencies, database, clock, actAs } = await createTestApp();

const MEMBER_COUNT = 3;
const SETUP_COUNT = 4;
const GIFT_COST = 60;
const GIFT_STOCK = 3;

async function createFixtures() {
  const members = [];
  for (let index = 0; index < MEMBER_COUNT; index++) {
    const member = await createMember(dependencies);
    await grantPoints(dependencies, { userId: member.id, points: 100 });
    const address = await createAddress(dependencies, { userId: member.id });
    // Few ids per member, so that operations often retry or cancel the same request.
    members.push({
      ...member,
      addressId: address.id,
      requestIds: Array.from({ length: SETUP_COUNT }, () => randomUUID()),
    });
  }
  return {
    members,
    staff: actAs(await createStaff(dependencies)),
    gift: await createGift(dependencies, { cost: GIFT_COST, stock: GIFT_STOCK }),
    setups: await Promise.all(Array.from({ length: SETUP_COUNT }, () => createSetup(dependencies))),
  };
}

const operations = {
  checkIn: ({ client }) => client.post('/check-ins'),
  addHeart: ({ client, setupId }) => client.put(`/setups/${setupId}/heart`),
  removeHeart: ({ client, setupId }) => client.delete(`/setups/${setupId}/heart`),
  redeem: ({ client, id, gift, member }) =>
    client.post('/redemptions', {
      id,
      giftId: gift.id,
      addressId: member.addressId,
      cost: GIFT_COST,
    }),
  cancelAsMember: ({ client, id }) => client.post(`/redemptions/${id}/cancellation`),
  cancelAsStaff: ({ staff, id }) =>
    staff.post(`/staff/deliveries/${id}/cancellation`, { reason: 'Damaged' }),
  ship: ({ staff, id }) => staff.post(`/staff/deliveries/${id}/shipment`, {}),
  deduct: ({ staff, id, member }) =>
    staff.post('/staff/wallet-adjustments', {
      id,
      userId: member.id,
      delta: -45,
      reason: 'Correction',
    }),
};

function runOperation({ members, setups, ...fixtures }, { name, memberIndex, targetIndex }) {
  const member = members[memberIndex];
  return operations[name]({
    ...fixtures,
    member,
    client: actAs(member),
    id: member.requestIds[targetIndex],
    setupId: setups[targetIndex].id,
  });
}

const arbitraryOperation = fc.record({
  name: fc.constantFrom(...Object.keys(operations), 'addHeart', 'addHeart', 'redeem'),
  memberIndex: fc.nat(MEMBER_COUNT - 1),
  targetIndex: fc.nat(SETUP_COUNT - 1),
});

/** Batches of concurrent operations, each some hours after the previous one. */
const arbitraryBatches = fc.array(
  fc.record({
    elapsedHours: fc.nat(30),
    batch: fc.array(arbitraryOperation, { minLength: 20, maxLength: 40 }),
  }),
  { minLength: 4, maxLength: 6 }
);

const listPoints = async () =>
  (await database.select().from(users).orderBy(users.id)).map(user => user.points);

it(
  'neither creates, loses nor double-spends a point under concurrent operations',
  { timeout: 180_000 },
  async () => {
    const property = fc.asyncProperty(arbitraryBatches, async batches => {
      await truncateTables(database);
      const fixtures = await createFixtures();

      for (const { elapsedHours, batch } of batches) {
        clock.advance(elapsedHours * HOUR_MS);
        const previousPoints = await listPoints();

        const responses = await Promise.all(
          batch.map(operation => runOperation(fixtures, operation))
        );

        expect(responses.filter(({ status }) => status === 400 || status >= 500)).toEqual([]);
        expect(await listViolatedInvariants(database, GIFT_STOCK)).toEqual([]);
        expect(
          (await listPoints()).filter((points, index) => points < previousPoints[index])
        ).toEqual([]);
      }
    });

    await fc.assert(property, { seed: 2027, numRuns: 8, endOnFailure: true });
  }
);
