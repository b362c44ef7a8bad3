import { randomUUID } from 'node:crypto';
import { createPrize as awardPrize } from '../../src/core/prizes/create-prize.ts';
import { claimPrize } from '../../src/features/deliveries/claim-prize.ts';
import { findOwnPrize } from '../../src/features/deliveries/queries.ts';
import { getMonth } from '../../src/features/monthly-prizes/months.ts';
import { saveMonthlyPrize } from '../../src/features/monthly-prizes/save-monthly-prize.ts';
import type { MonthlyPrizeInput } from '../../src/features/monthly-prizes/schemas.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';
import { createStaff } from './users.ts';

/** A giveaway prize, which is claimed when `addressId` is given. */
export async function createPrize(
  dependencies: Dependencies,
  {
    userId,
    addressId,
    sourceId = randomUUID(),
  }: { userId: string; addressId?: string; sourceId?: string }
): Promise<{ id: string; sourceId: string }> {
  await dependencies.database.transaction(transaction =>
    awardPrize(
      transaction,
      { userId, source: 'giveaway', sourceId, sourceTitle: 'Tết giveaway', name: 'Desk mat' },
      dependencies.clock.now()
    )
  );
  const prize = await findOwnPrize(dependencies, userId, sourceId);
  if (!prize) throw new Error(`The prize from source ${sourceId} was not stored.`);
  if (addressId) await claimPrize(dependencies, userId, prize.id, addressId);
  return { id: prize.id, sourceId };
}

/** Sets the prize of the current month. */
export async function createMonthlyPrize(
  dependencies: Dependencies,
  { staffId, ...options }: Partial<MonthlyPrizeInput> & { staffId?: string } = {}
): Promise<void> {
  await saveMonthlyPrize(
    dependencies,
    staffId ?? (await createStaff(dependencies)).id,
    getMonth(dependencies.clock.now()),
    {
      sponsor: 'Phím Việt',
      name: 'Keycap set',
      quantity: 2,
      ...options,
    }
  );
}
