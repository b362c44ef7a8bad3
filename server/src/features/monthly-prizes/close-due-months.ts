import { subSeconds } from 'date-fns';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import { createPrize } from '../../core/prizes/create-prize.ts';
import { isEligibleMember } from '../../core/visibility/predicates.ts';
import { monthlyPrizes } from '../../platform/database/schema/prizes.ts';
import { users } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { rankMonthlyGains } from './monthly-gains.ts';
import { getMonth } from './months.ts';

/** A transaction that began before midnight has committed its ledger entry by then. */
const CLOSING_DELAY_SECONDS = 60;

const isOpen = isNull(monthlyPrizes.closedAt);

function closeMonth({ database, clock }: Dependencies, month: string): Promise<void> {
  return database.transaction(async transaction => {
    const now = clock.now();
    // A concurrent run waits for this row, then finds it closed. No transaction that holds a
    // member's lock waits for it, so it can precede those locks.
    const [prize] = await transaction
      .update(monthlyPrizes)
      .set({ closedAt: now })
      .where(and(eq(monthlyPrizes.month, month), isOpen))
      .returning();
    if (!prize) return;

    const leaders = await rankMonthlyGains(transaction, month, { limit: prize.quantity });
    const leaderIds = leaders.map(leader => leader.id);
    await lockUsers(transaction, leaderIds);
    const winners = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(inArray(users.id, leaderIds), isEligibleMember));
    for (const { id: userId } of winners) {
      await createPrize(
        transaction,
        {
          userId,
          source: 'monthly',
          sourceId: prize.id,
          sourceTitle: prize.sponsor,
          name: prize.name,
        },
        now
      );
    }
  });
}

export async function closeDueMonths(dependencies: Dependencies): Promise<void> {
  const openMonth = getMonth(subSeconds(dependencies.clock.now(), CLOSING_DELAY_SECONDS));
  const duePrizes = await dependencies.database
    .select({ month: monthlyPrizes.month })
    .from(monthlyPrizes)
    .where(and(lt(monthlyPrizes.month, openMonth), isOpen));
  for (const { month } of duePrizes) await closeMonth(dependencies, month);
}
