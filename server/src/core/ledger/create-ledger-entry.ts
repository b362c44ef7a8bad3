import { sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { isConstraintViolation } from '../../platform/database/results.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { AppError } from '../../platform/errors.ts';

type LedgerEntry = Omit<typeof ledgerEntries.$inferInsert, 'createdAt'>;

/** Only these count toward rank points and the monthly gain. */
export const EARNING_REASONS: LedgerEntry['reason'][] = ['checkin', 'mission', 'quiz'];

/**
 * The only writer of `walletBalance` and `points`. The caller holds each member's lock. A second
 * entry with the same reason and `referenceKey` violates a constraint, so nothing is paid twice.
 */
export async function createLedgerEntries(
  transaction: Transaction,
  userIds: string[],
  { delta, reason, referenceKey }: Omit<LedgerEntry, 'userId'>,
  now: Date
): Promise<void> {
  if (userIds.length === 0) return;
  const earnedPoints = EARNING_REASONS.includes(reason) ? delta : 0;
  const idArray = sql`${sql.param(userIds)}::uuid[]`;
  try {
    await transaction.execute(sql`
      with inserted as (
        insert into ${ledgerEntries} (user_id, delta, reason, reference_key, created_at)
        select unnest(${idArray}), ${delta}, ${reason}, ${referenceKey}, ${now}
      )
      update ${users}
      set wallet_balance = wallet_balance + ${delta}, points = points + ${earnedPoints}
      where id = any(${idArray})
    `);
  } catch (error) {
    if (!isConstraintViolation(error, 'users_wallet_balance_not_negative')) throw error;
    throw new AppError(
      409,
      'insufficient_balance',
      `The wallet holds fewer than ${-delta} points.`
    );
  }
}

export function createLedgerEntry(
  transaction: Transaction,
  { userId, ...entry }: LedgerEntry,
  now: Date
): Promise<void> {
  return createLedgerEntries(transaction, [userId], entry, now);
}
