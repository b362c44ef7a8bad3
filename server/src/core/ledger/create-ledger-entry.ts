import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { isConstraintViolation } from '../../platform/database/results.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { AppError } from '../../platform/errors.ts';

type LedgerEntry = Omit<typeof ledgerEntries.$inferInsert, 'createdAt'>;

/** Only these count toward rank points and the monthly gain. */
export const EARNING_REASONS: LedgerEntry['reason'][] = ['checkin', 'mission', 'quiz'];

/**
 * Only the ledger writes `walletBalance` and `points`. The caller holds the member's lock. A second
 * entry with the same reason and `referenceKey` violates a constraint, so nothing is paid twice.
 */
export async function createLedgerEntry(
  transaction: Transaction,
  entry: LedgerEntry,
  now: Date
): Promise<void> {
  const earnedPoints = EARNING_REASONS.includes(entry.reason) ? entry.delta : 0;
  await transaction.insert(ledgerEntries).values({ ...entry, createdAt: now });
  await transaction
    .update(users)
    .set({
      walletBalance: sql`${users.walletBalance} + ${entry.delta}`,
      points: sql`${users.points} + ${earnedPoints}`,
    })
    .where(eq(users.id, entry.userId))
    .catch((error: unknown) => {
      if (!isConstraintViolation(error, 'users_wallet_balance_not_negative')) throw error;
      throw new AppError(
        409,
        'insufficient_balance',
        `The wallet holds fewer than ${-entry.delta} points.`
      );
    });
}
