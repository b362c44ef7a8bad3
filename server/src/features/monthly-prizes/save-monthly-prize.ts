import { isNull } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { monthlyPrizes } from '../../platform/database/schema/prizes.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { getMonth } from './months.ts';
import type { MonthlyPrizeInput } from './schemas.ts';

function createMonthEndedError(month: string): AppError {
  return new AppError(409, 'month_ended', `Month ${month} has ended.`);
}

/** Creates or replaces the prize of the current or a future month. */
export function saveMonthlyPrize(
  { database, clock }: Dependencies,
  staffId: string,
  month: string,
  input: MonthlyPrizeInput
): Promise<void> {
  return database.transaction(async transaction => {
    const now = clock.now();
    if (month < getMonth(now)) throw createMonthEndedError(month);

    const [prize] = await transaction
      .insert(monthlyPrizes)
      .values({ month, ...input })
      .onConflictDoUpdate({
        target: monthlyPrizes.month,
        set: input,
        setWhere: isNull(monthlyPrizes.closedAt),
      })
      .returning({ id: monthlyPrizes.id });
    if (!prize) throw createMonthEndedError(month);
    await recordStaffAction(
      transaction,
      {
        staffId,
        action: 'monthly_prize_saved',
        targetId: prize.id,
        subject: `${input.name} (${month})`,
      },
      now
    );
  });
}
