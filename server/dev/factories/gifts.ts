import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { listAddresses } from '../../src/features/addresses/address-book.ts';
import { getGift } from '../../src/features/gifts/queries.ts';
import { redeemGift } from '../../src/features/gifts/redeem-gift.ts';
import { createGift as saveGift } from '../../src/features/gifts/save-gift.ts';
import type { Gift, GiftInput, Redemption } from '../../src/features/gifts/schemas.ts';
import { getOnlyRow } from '../../src/platform/database/results.ts';
import { users } from '../../src/platform/database/schema/users.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createAddress } from './addresses.ts';
import { grantPoints } from './ledger.ts';
import { createPhoto } from './photos.ts';
import { createStaff } from './users.ts';

type GiftOptions = Partial<GiftInput> & { staffId?: string; demoPhoto?: string };

/** Active, with a cost of 100 and a stock of 5, unless `options` say otherwise. */
export async function createGift(
  dependencies: Dependencies,
  { staffId, demoPhoto, ...options }: GiftOptions = {}
): Promise<Gift> {
  const ownerId = staffId ?? (await createStaff(dependencies)).id;
  const { id } = await saveGift(dependencies, ownerId, {
    name: 'Wireless mouse',
    description: '',
    imageUrl: (await createPhoto(dependencies, { ownerId, demoPhoto })).id,
    cost: 100,
    stock: 5,
    isActive: true,
    ...options,
  });
  return getGift(dependencies, 'all', id);
}

/** Returns the id of the member's default address, and creates one when the member has none. */
async function ensureAddress(dependencies: Dependencies, userId: string): Promise<string> {
  const [address] = await listAddresses(dependencies.database, userId);
  return (address ?? (await createAddress(dependencies, { userId }))).id;
}

/** A `requested` redemption. It first grants the points and creates the address that are missing. */
export async function createRedemption(
  dependencies: Dependencies,
  { userId, giftId }: { userId: string; giftId?: string }
): Promise<Redemption & { giftId: string }> {
  const gift = await (giftId ? getGift(dependencies, 'all', giftId) : createGift(dependencies));
  const user = getOnlyRow(
    await dependencies.database.select().from(users).where(eq(users.id, userId))
  );
  const shortfall = gift.cost - user.walletBalance;
  if (shortfall > 0) await grantPoints(dependencies, { userId, points: shortfall });

  const redemption = await redeemGift(dependencies, userId, {
    id: randomUUID(),
    giftId: gift.id,
    addressId: await ensureAddress(dependencies, userId),
    cost: gift.cost,
  });
  return { ...redemption, giftId: gift.id };
}
