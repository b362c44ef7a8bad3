import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createAddress } from '../../../dev/factories/addresses.ts';
import { createGift } from '../../../dev/factories/gifts.ts';
import { grantPoints } from '../../../dev/factories/ledger.ts';
import { createMember, createStaff } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';

const { dependencies, clock, actAs } = await createTestApp();

async function setUpAdjustment(memberOptions) {
  const member = await createMember(dependencies, memberOptions);
  await grantPoints(dependencies, { userId: member.id, points: 100 });
  const staff = actAs(await createStaff(dependencies));
  const input = { id: randomUUID(), userId: member.id, delta: 40, reason: 'Quiz outage' };
  return {
    staff,
    member: actAs(member),
    adjustWallet: overrides => staff.post('/staff/wallet-adjustments', { ...input, ...overrides }),
  };
}

describe('POST /staff/wallet-adjustments', () => {
  it.each([
    [40, '+40'],
    [-40, '-40'],
  ])('changes only the wallet by %i, and tells the member why', async (delta, subject) => {
    const { staff, member, adjustWallet } = await setUpAdjustment();

    await adjustWallet({ delta });

    expect((await member.get('/me')).body).toMatchObject({
      points: 100,
      walletBalance: 100 + delta,
    });
    expect((await member.get('/me/wallet-entries')).body.items[0]).toMatchObject({
      reason: 'admin',
      delta,
      subject: 'Quiz outage',
    });
    expect((await member.get('/notifications')).body.items).toMatchObject([
      { type: 'wallet_adjusted', subject },
    ]);
    expect((await staff.get('/staff/audit-log')).body.items).toMatchObject([
      { action: 'wallet_adjusted', subject, reason: 'Quiz outage' },
    ]);
  });

  it('applies concurrent requests with one id once', async () => {
    const { member, adjustWallet } = await setUpAdjustment();

    const responses = await Promise.all([adjustWallet(), adjustWallet(), adjustWallet()]);

    expect(responses.map(response => response.status)).toEqual([204, 204, 204]);
    expect((await member.get('/me')).body.walletBalance).toBe(140);
    expect((await member.get('/notifications')).body.items).toHaveLength(1);
  });

  it('refuses another amount under a used id', async () => {
    const { adjustWallet } = await setUpAdjustment();
    await adjustWallet();

    expect((await adjustWallet({ delta: 41 })).body.code).toBe('adjustment_already_applied');
  });

  it.each([
    ['insufficient_balance', {}, { delta: -101 }],
    ['validation_failed', {}, { delta: 0 }],
    ['validation_failed', {}, { delta: 1.5 }],
    ['validation_failed', {}, { delta: 100_001 }],
    ['validation_failed', {}, { reason: ' ' }],
    ['not_found', {}, { userId: '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b' }],
    ['staff_wallet_not_adjustable', { role: 'staff' }, {}],
    ['wallet_limit_exceeded', { walletBalance: 9_999_900 }, {}],
  ])('answers %s for member %j and input %j', async (code, memberOptions, overrides) => {
    const { member, adjustWallet } = await setUpAdjustment(memberOptions);

    expect((await adjustWallet(overrides)).body.code).toBe(code);
    expect((await member.get('/me/wallet-entries')).body.items).toHaveLength(1);
  });
});

describe('GET /staff/wallet', () => {
  it('finds a suspended member by a handle as people type it', async () => {
    const { staff } = await setUpAdjustment({ handle: 'linh_ng', suspendedAt: clock.now() });

    const { body } = await staff.get(`/staff/wallet?handle=${encodeURIComponent(' @Linh_NG ')}`);

    expect(body).toMatchObject({ member: { handle: 'linh_ng' }, walletBalance: 100 });
  });
});

describe('GET /me/wallet-entries', () => {
  it("does not name the gift of another member's redemption that reuses an entry's id", async () => {
    const { member, adjustWallet } = await setUpAdjustment();
    const id = randomUUID();
    await adjustWallet({ id });
    const [redeemer, gift] = [await createMember(dependencies), await createGift(dependencies)];
    const address = await createAddress(dependencies, { userId: redeemer.id });
    await grantPoints(dependencies, { userId: redeemer.id, points: gift.cost });

    const redemption = { id, giftId: gift.id, addressId: address.id, cost: gift.cost };
    expect((await actAs(redeemer).post('/redemptions', redemption)).status).toBe(200);

    expect((await member.get('/me/wallet-entries')).body.items[0].subject).toBe('Quiz outage');
  });

  it('pages only the own entries, newest first, when they share a timestamp', async () => {
    const [member, otherMember] = [
      await createMember(dependencies),
      await createMember(dependencies),
    ];
    await grantPoints(dependencies, { userId: otherMember.id, points: 999 });
    const amounts = Array.from({ length: 22 }, (_, index) => index + 1);
    for (const points of amounts) await grantPoints(dependencies, { userId: member.id, points });

    const firstPage = (await actAs(member).get('/me/wallet-entries')).body;
    const lastPage = (await actAs(member).get(`/me/wallet-entries?cursor=${firstPage.nextCursor}`))
      .body;

    expect([...firstPage.items, ...lastPage.items].map(entry => entry.delta)).toEqual(
      amounts.toReversed()
    );
  });
});
