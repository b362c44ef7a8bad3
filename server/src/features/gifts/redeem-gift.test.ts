import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createAddress } from '../../../dev/factories/addresses.ts';
import { createGift } from '../../../dev/factories/gifts.ts';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { createPrize } from '../../../dev/factories/prizes.ts';
import { createMember } from '../../../dev/factories/users.ts';
import { getBalances } from '../../../test/balances.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { notifications } from '../../platform/database/schema/notifications.ts';

const { dependencies, database, actAs, captureLog } = await createTestApp();

async function createRedeemer(points, options) {
  const member = await createMember(dependencies, options);
  await grantPoints(dependencies, { userId: member.id, points });
  const address = await createAddress(dependencies, { userId: member.id });
  const client = actAs(member);
  const redeemGift = (gift, fields) =>
    client.post('/redemptions', {
      id: randomUUID(),
      giftId: gift.id,
      addressId: address.id,
      cost: gift.cost,
      ...fields,
    });
  return { userId: member.id, client, address, redeemGift };
}

it('deducts the cost from the wallet but not from the rank points', async () => {
  const gift = await createGift(dependencies);
  const { client, redeemGift } = await createRedeemer(150);

  expect((await redeemGift(gift)).body.status).toBe('requested');

  expect(await getBalances(client, gift.id)).toEqual({ wallet: 50, stock: 4 });
  expect((await client.get('/me')).body.points).toBe(150);
});

it('redeems once when the same request arrives twice concurrently', async () => {
  const gift = await createGift(dependencies);
  const { client, redeemGift } = await createRedeemer(250);
  const id = randomUUID();

  const responses = await Promise.all([redeemGift(gift, { id }), redeemGift(gift, { id })]);

  expect(responses.map(response => response.body.id)).toEqual([id, id]);
  expect(await database.$count(redemptions)).toBe(1);
  expect(await getBalances(client, gift.id)).toEqual({ wallet: 150, stock: 4 });
});

it('gives the last item to one of ten concurrent members', async () => {
  const gift = await createGift(dependencies, { stock: 1 });
  const redeemers = await Promise.all(Array.from({ length: 10 }, () => createRedeemer(100)));

  const responses = await Promise.all(redeemers.map(({ redeemGift }) => redeemGift(gift)));

  expect(responses.filter(({ body }) => body.code === 'out_of_stock')).toHaveLength(9);
  expect(await Promise.all(redeemers.map(({ client }) => getBalances(client, gift.id)))).toEqual(
    responses.map(({ status }) => ({ wallet: status === 200 ? 0 : 100, stock: 0 }))
  );
});

it('never overdraws a wallet under concurrent redemptions', async () => {
  const gift = await createGift(dependencies);
  const { client, redeemGift } = await createRedeemer(250);

  const responses = await Promise.all([1, 2, 3, 4].map(() => redeemGift(gift)));

  expect(responses.filter(({ body }) => body.code === 'insufficient_balance')).toHaveLength(2);
  expect(await getBalances(client, gift.id)).toEqual({ wallet: 50, stock: 3 });
});

it('leaves wallet, stock and notifications unchanged when the last statement fails', async () => {
  const gift = await createGift(dependencies);
  const { client, redeemGift } = await createRedeemer(150);
  await database.execute(
    sql`alter table users add constraint injected_failure check (wallet_balance <> 50)`
  );
  onTestFinished(() => database.execute(sql`alter table users drop constraint injected_failure`));
  const logRecords = captureLog();

  expect((await redeemGift(gift)).status).toBe(500);

  expect(logRecords).toMatchObject([{ msg: 'Unexpected error' }]);
  expect(await getBalances(client, gift.id)).toEqual({ wallet: 150, stock: 5 });
  expect(await database.$count(redemptions)).toBe(0);
  expect(await database.$count(notifications)).toBe(0);
});

it.each([90, 110])('refuses a cost of %i for a gift that costs 100', async cost => {
  const { redeemGift } = await createRedeemer(150);

  expect((await redeemGift(await createGift(dependencies), { cost })).body.code).toBe(
    'cost_changed'
  );
});

it('refuses an inactive gift', async () => {
  const { redeemGift } = await createRedeemer(150);

  expect((await redeemGift(await createGift(dependencies, { isActive: false }))).status).toBe(404);
});

it('refuses a staff account', async () => {
  const { redeemGift } = await createRedeemer(150, { role: 'staff' });

  expect((await redeemGift(await createGift(dependencies))).body.code).toBe('staff_not_eligible');
});

it("refuses another member's address", async () => {
  const gift = await createGift(dependencies);
  const [{ redeemGift }, { address }] = await Promise.all([createRedeemer(150), createRedeemer(1)]);

  expect((await redeemGift(gift, { addressId: address.id })).body.code).toBe('invalid_address');
});

it("refuses the id of another member's redemption or of a prize", async () => {
  const gift = await createGift(dependencies);
  const [first, second] = await Promise.all([createRedeemer(150), createRedeemer(150)]);
  const redemption = (await first.redeemGift(gift)).body;
  const prize = await createPrize(dependencies, { userId: second.userId });

  for (const { id } of [redemption, prize]) {
    expect((await second.redeemGift(gift, { id })).body.code).toBe('redemption_id_conflict');
  }
  expect(await getBalances(second.client, gift.id)).toEqual({ wallet: 150, stock: 4 });
});

it('keeps the delivery address when the address book changes', async () => {
  const { client, address, redeemGift } = await createRedeemer(150);
  await redeemGift(await createGift(dependencies));

  await client.put(`/me/addresses/${address.id}`, { ...address, line: '99 Pasteur' });

  expect((await client.get('/me/deliveries')).body.items[0].address.line).toBe(address.line);
});
