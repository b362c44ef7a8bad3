import { addHours, min, subHours } from 'date-fns';
import { listAddresses } from '../../src/features/addresses/address-book.ts';
import { claimPrize } from '../../src/features/deliveries/claim-prize.ts';
import { listOwnDeliveries } from '../../src/features/deliveries/queries.ts';
import { cancelDelivery, shipDelivery } from '../../src/features/deliveries/resolve-delivery.ts';
import { closeDueMonths } from '../../src/features/monthly-prizes/close-due-months.ts';
import { getPeriod } from '../../src/platform/vietnam-time.ts';
import { createAddress } from '../factories/addresses.ts';
import { createGift, createRedemption } from '../factories/gifts.ts';
import { createMonthlyPrize } from '../factories/prizes.ts';
import { seedAddressData, seedGiftData, seedRedemptionData } from './gift-data.ts';
import { fullNameByHandle, type SeedContext } from './members.ts';

async function seedRedemptions({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const staffId = userIds.mod_ha;
  const giftIds = new Map<string, string>();
  await Promise.all(
    Object.entries(seedGiftData).map(async ([demoPhoto, fields]) => {
      const { id } = await createGift(dependencies, { staffId, demoPhoto, ...fields });
      giftIds.set(demoPhoto, id);
    })
  );

  for (const { handle, gift, hoursAgo, trackingCode, cancelReason } of seedRedemptionData) {
    dependencies.clock.set(subHours(now, hoursAgo));
    const { id } = await createRedemption(dependencies, {
      userId: userIds[handle],
      giftId: giftIds.get(gift),
    });
    dependencies.clock.set(subHours(now, hoursAgo - 20));
    if (trackingCode) await shipDelivery(dependencies, staffId, id, trackingCode);
    if (cancelReason) await cancelDelivery(dependencies, staffId, id, cancelReason);
  }
}

async function seedMonthlyPrizes({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const staffId = userIds.mod_ha;
  const { startsAt } = getPeriod('month', now);

  dependencies.clock.set(getPeriod('month', subHours(startsAt, 1)).startsAt);
  await createMonthlyPrize(dependencies, {
    staffId,
    sponsor: 'Sóng Audio',
    name: 'Giá treo tai nghe gỗ óc chó',
    quantity: 2,
  });
  dependencies.clock.set(min([addHours(startsAt, 1), now]));
  await closeDueMonths(dependencies);
  await createMonthlyPrize(dependencies, {
    staffId,
    sponsor: 'Phím Việt',
    name: 'Kê tay gỗ',
    quantity: 5,
  });
}

async function seedClaim({ dependencies, now, userIds }: SeedContext): Promise<void> {
  const userId = userIds.minh_rgb;
  dependencies.clock.set(subHours(now, 30));
  const { items } = await listOwnDeliveries(dependencies, userId, undefined);
  const prize = items.find(delivery => delivery.status === 'unclaimed');
  const [address] = await listAddresses(dependencies.database, userId);
  if (prize && address) await claimPrize(dependencies, userId, prize.id, address.id);
}

export async function seedGifts(context: SeedContext): Promise<void> {
  const { dependencies, now, userIds } = context;
  dependencies.clock.set(subHours(now, 40 * 24));
  for (const [handle, fields] of seedAddressData) {
    await createAddress(dependencies, {
      userId: userIds[handle],
      recipient: fullNameByHandle[handle],
      ...fields,
    });
  }
  await seedRedemptions(context);
  await seedMonthlyPrizes(context);
  await seedClaim(context);
}
