import { randomUUID } from 'node:crypto';
import { createLedgerEntry } from '../../src/core/ledger/create-ledger-entry.ts';
import type { Dependencies } from '../../src/platform/dependencies.ts';

/** Credits earned points through the ledger, so that its invariants hold. */
export function grantPoints(
  { database, clock }: Dependencies,
  { userId, points }: { userId: string; points: number }
): Promise<void> {
  return database.transaction(transaction =>
    createLedgerEntry(
      transaction,
      { userId, delta: points, reason: 'quiz', referenceKey: randomUUID() },
      clock.now()
    )
  );
}
