import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAddress } from '../../../dev/factories/addresses.ts';
import { createGift, createRedemption } from '../../../dev/factories/gifts.ts';
import { createPrize } from '../../../dev/factories/prizes.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { getBalances } from '../../../test/balances.ts';
import { createTestApp, DAY_MS, START_TIME } from '../../../test/test-app.ts';
import { users } from '../../platform/database/schema/users.ts';

const { dependencies, database, clock, actAs } = await createTestApp();

let userId, addressId, member, staff;
beforeEach(async () => {
  const user = await createMember(dependencies);
  userId = user.id;
  addressId = (await createAddress(dependencies, { userId })).id;
  member = actAs(user);
  staff = actAs(await createStaff(dependencies));
});

const setElapsedTime = elapsedMs => clock.set(new Date(Date.parse(START_TIME) + elapsedMs));
const listItems = async (client, url) => (await client.get(url)).body.items;
const cancelAsMember = ({ id }) => member.post(`/redemptions/${id}/cancellation`);
const cancelAsStaff = ({ id }) =>
  staff.post(`/staff/deliveries/${id}/cancellation`, { reason: 'Duplicate account' });
const shipDelivery = ({ id }, body = {}) => staff.post(`/staff/deliveries/${id}/shipment`, body);
const claimPrize = ({ id }) => member.post(`/prizes/${id}/claim`, { addressId });

describe('cancelling a redemption', () => {
  it('refunds and restocks once for concurrent cancellations', async () => {
    const redemption = await createRedemption(dependencies, { userId });

    await Promise.all(
      [cancelAsMember, cancelAsStaff, cancelAsMember].map(cancel => cancel(redemption))
    );

    expect(await getBalances(member, redemption.giftId)).toEqual({ wallet: 100, stock: 5 });
  });

  it('succeeds again when it is repeated, without a second refund', async () => {
    const redemption = await createRedemption(dependencies, { userId });
    await cancelAsMember(redemption);

    expect((await cancelAsMember(redemption)).status).toBe(204);

    expect(await getBalances(member, redemption.giftId)).toEqual({ wallet: 100, stock: 5 });
  });

  it('lets exactly one of Cancel and Shipped win a race', async () => {
    const gift = await createGift(dependencies, { stock: 10 });
    const redemptions = [];
    for (let index = 0; index < 10; index++) {
      redemptions.push(await createRedemption(dependencies, { userId, giftId: gift.id }));
    }

    let cancelledCount = 0;
    for (const redemption of redemptions) {
      const [cancellation, shipment] = await Promise.all([
        cancelAsMember(redemption),
        shipDelivery(redemption),
      ]);
      expect([cancellation.status, shipment.status].sort()).toEqual([204, 409]);
      if (cancellation.status === 204) cancelledCount++;
    }

    expect(await getBalances(member, gift.id)).toEqual({
      wallet: 100 * cancelledCount,
      stock: cancelledCount,
    });
  });

  it('is refused after shipping', async () => {
    const redemption = await createRedemption(dependencies, { userId });
    await shipDelivery(redemption);

    expect((await cancelAsMember(redemption)).body.code).toBe('already_shipped');
  });

  it("is refused for another member's redemption", async () => {
    const owner = await createMember(dependencies);

    expect(
      (await cancelAsMember(await createRedemption(dependencies, { userId: owner.id }))).status
    ).toBe(404);
  });
});

describe('claiming a prize', () => {
  it('adds the prize to the shipping list once', async () => {
    const prize = await createPrize(dependencies, { userId });
    expect(await listItems(staff, '/staff/deliveries')).toEqual([]);

    const responses = await Promise.all([claimPrize(prize), claimPrize(prize)]);

    expect(responses.map(response => response.status)).toEqual([204, 204]);
    expect(await listItems(staff, '/staff/deliveries')).toMatchObject([
      { id: prize.id, address: { line: '12 Lê Lợi' } },
    ]);
  });

  it('is listed above newer deliveries while it is unclaimed', async () => {
    const prize = await createPrize(dependencies, { userId });
    setElapsedTime(DAY_MS);
    const redemption = await createRedemption(dependencies, { userId });

    expect(await listItems(member, '/me/deliveries')).toMatchObject([
      { id: prize.id },
      { id: redemption.id },
    ]);
  });

  it('is possible for 30 days', async () => {
    const timelyPrize = await createPrize(dependencies, { userId });
    const latePrize = await createPrize(dependencies, { userId });

    setElapsedTime(30 * DAY_MS - 1);
    expect((await claimPrize(timelyPrize)).status).toBe(204);
    setElapsedTime(30 * DAY_MS);
    expect((await claimPrize(latePrize)).body.code).toBe('prize_not_claimable');
    expect((await member.get(`/me/prizes/${latePrize.sourceId}`)).body.prize.status).toBe(
      'expired'
    );
  });

  it("neither shows nor claims another member's prize", async () => {
    const prize = await createPrize(dependencies, {
      userId: (await createMember(dependencies)).id,
    });

    expect((await member.get(`/me/prizes/${prize.sourceId}`)).body.prize).toBeNull();
    expect((await claimPrize(prize)).status).toBe(404);
  });

  it('cannot be repeated after staff refuse it with a reason', async () => {
    const prize = await createPrize(dependencies, { userId, addressId });

    await cancelAsStaff(prize);

    expect((await claimPrize(prize)).body.code).toBe('prize_not_claimable');
    expect((await listItems(member, '/notifications'))[0]).toMatchObject({
      type: 'delivery_cancelled',
      detail: 'Duplicate account',
    });
  });
});

describe('shipping list', () => {
  it('pages redemptions and prizes together, oldest request first', async () => {
    const giftId = (await createGift(dependencies, { stock: 20 })).id;
    const expectedIds = [];
    for (let index = 0; index < 22; index++) {
      setElapsedTime(index * 1000);
      const createDelivery = index % 2 === 0 ? createRedemption : createPrize;
      expectedIds.push((await createDelivery(dependencies, { userId, giftId, addressId })).id);
    }
    const listIds = async (client, url) => {
      const { items, nextCursor } = (await client.get(url)).body;
      return [...items, ...(await listItems(client, `${url}?cursor=${nextCursor}`))].map(
        item => item.id
      );
    };

    expect(await listIds(staff, '/staff/deliveries')).toEqual(expectedIds);
    expect(await listIds(member, '/me/deliveries')).toEqual(expectedIds.toReversed());
  });

  it('gives the member the tracking code, and one notification', async () => {
    const redemption = await createRedemption(dependencies, { userId });

    await Promise.all([1, 2].map(() => shipDelivery(redemption, { trackingCode: 'VN123' })));

    expect(await listItems(member, '/me/deliveries')).toMatchObject([
      { status: 'shipped', trackingCode: 'VN123' },
    ]);
    expect(await listItems(member, '/notifications')).toMatchObject([
      { type: 'delivery_shipped', detail: 'VN123' },
    ]);
  });

  it('flags a phone number that another account used, even after it deleted the address', async () => {
    await createRedemption(dependencies, { userId });
    expect(await listItems(staff, '/staff/deliveries')).toMatchObject([{ isPhoneShared: false }]);

    const otherMember = await createMember(dependencies);
    const address = await createAddress(dependencies, { userId: otherMember.id });
    await shipDelivery(await createRedemption(dependencies, { userId: otherMember.id }));
    await actAs(otherMember).delete(`/me/addresses/${address.id}`);

    expect(await listItems(staff, '/staff/deliveries')).toMatchObject([{ isPhoneShared: true }]);
  });

  it('ships nothing to a suspended member', async () => {
    const redemption = await createRedemption(dependencies, { userId });
    await database.update(users).set({ suspendedAt: clock.now() }).where(eq(users.id, userId));

    expect(await listItems(staff, '/staff/deliveries')).toMatchObject([
      { isMemberSuspended: true },
    ]);
    expect((await shipDelivery(redemption)).body.code).toBe('recipient_suspended');
  });
});
