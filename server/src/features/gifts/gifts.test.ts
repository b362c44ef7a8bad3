import { beforeEach, expect, it } from 'vitest';
import { createGift, createRedemption } from '../../../dev/factories/gifts.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, guest, actAs } = await createTestApp();

let staff;
let gift;
beforeEach(async () => {
  staff = actAs(await createStaff(dependencies));
  gift = await createGift(dependencies);
});

const editGift = fields =>
  staff.put(`/staff/gifts/${gift.id}`, {
    ...gift,
    imageUrl: gift.image.url,
    previousStock: gift.stock,
    ...fields,
  });
const readGift = async () => (await staff.get(`/staff/gifts/${gift.id}`)).body;

async function redeemOneItem() {
  const member = await createMember(dependencies);
  await createRedemption(dependencies, { userId: member.id, giftId: gift.id });
}

it.each([-100, 0, 1.5])('refuses a cost of %d', async cost => {
  const { body } = await staff.post('/staff/gifts', { ...gift, imageUrl: gift.image.url, cost });

  expect(body).toMatchObject({
    code: 'validation_failed',
    message: expect.stringMatching(/^cost/),
  });
});

it('lists active gifts cheapest first, and inactive ones only to staff', async () => {
  await createGift(dependencies, { cost: 50 });
  await createGift(dependencies, { cost: 70, isActive: false });
  const listCosts = async (client, url) =>
    (await client.get(url)).body.items.map(item => item.cost);

  expect(await listCosts(guest, '/gifts')).toEqual([50, 100]);
  expect(await listCosts(staff, '/staff/gifts')).toEqual([50, 70, 100]);
});

it('sets the stock when nobody redeemed during the edit', async () => {
  await editGift({ stock: 20 });

  expect((await readGift()).stock).toBe(20);
});

it('keeps a concurrent redemption when the edit leaves the stock alone', async () => {
  await redeemOneItem();

  await editGift({ name: 'Renamed' });

  expect(await readGift()).toMatchObject({ name: 'Renamed', stock: 4 });
});

it('refuses a stock edit that is based on an outdated stock', async () => {
  await redeemOneItem();

  expect((await editGift({ stock: 20 })).body.code).toBe('stock_changed');
  expect((await readGift()).stock).toBe(4);
});
