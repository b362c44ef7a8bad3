import { sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { EARNING_REASONS } from './create-ledger-entry.ts';

type Credit = Pick<typeof ledgerEntries.$inferInsert, 'delta' | 'reason' | 'referenceKey'>;

/** `createLedgerEntry` for the same credit to many members. The caller holds their locks. */
export async function createLedgerEntries(
  transaction: Transaction,
  userIds: string[],
  { delta, reason, referenceKey }: Credit,
  now: Date
): Promise<void> {
  const earnedPoints = EARNING_REASONS.includes(reason) ? delta : 0;
  const idArray = sql`${sql.param(userIds)}::uuid[]`;
  await transaction.execute(sql`
    insert into ${ledgerEntries} (user_id, delta, reason, reference_key, created_at)
    select unnest(${idArray}), ${delta}, ${reason}, ${referenceKey}, ${now}
  `);
  await transaction
    .update(users)
    .set({
      walletBalance: sql`${users.walletBalance} + ${delta}`,
      points: sql`${users.points} + ${earnedPoints}`,
    })
    .where(sql`${users.id} = any(${idArray})`);
}
