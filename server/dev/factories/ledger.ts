import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { createLedgerEntry } from '../../src/core/ledger/create-ledger-entry.ts';
import { users } from '../../src/platform/database/schema/users.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';

/** Credits earned points through the ledger. A rank title that they reach is not celebrated. */
export function grantPoints(
  { database, clock }: Dependencies,
  { userId, points }: { userId: string; points: number }
): Promise<void> {
  return database.transaction(async transaction => {
    await createLedgerEntry(
      transaction,
      { userId, delta: points, reason: 'quiz', referenceKey: randomUUID() },
      clock.now()
    );
    await transaction
      .update(users)
      .set({ celebratedPoints: users.points })
      .where(eq(users.id, userId));
  });
}
