import { describe, expect, it } from 'vitest';
import { createMember } from '../../../dev/factories/users.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { users } from '../../platform/database/schema/users.ts';
import { createLedgerEntry } from './create-ledger-entry.ts';

const { dependencies, database, clock } = await createTestApp();

const createEntry = (member, reason, delta, referenceKey = 'reference') =>
  database.transaction(transaction =>
    createLedgerEntry(transaction, { userId: member.id, reason, delta, referenceKey }, clock.now())
  );

describe('the ledger', () => {
  it.each([
    ['checkin', 5, 105],
    ['mission', 20, 120],
    ['quiz', 50, 150],
    ['redeem', -40, 100],
    ['refund', 40, 100],
    ['admin', 40, 100],
  ])('applies a %s entry of %i to the wallet, leaving %i points', async (reason, delta, points) => {
    const member = await createMember(dependencies);
    await createEntry(member, 'quiz', 100, 'earlier');

    await createEntry(member, reason, delta);

    expect(await database.select().from(users)).toMatchObject([
      { points, walletBalance: 100 + delta },
    ]);
  });

  it('refuses an overdraft and keeps no entry for it', async () => {
    const member = await createMember(dependencies);

    await expect(createEntry(member, 'redeem', -1)).rejects.toMatchObject({
      code: 'insufficient_balance',
    });
    expect(await database.$count(ledgerEntries)).toBe(0);
  });

  it('refuses to settle a reference twice', async () => {
    const member = await createMember(dependencies);
    await createEntry(member, 'quiz', 50);

    await expect(createEntry(member, 'quiz', 50)).rejects.toMatchObject({
      cause: { constraint: 'ledger_entries_settled_once' },
    });
  });

  it.each([
    ['UPDATE', () => database.update(ledgerEntries).set({ delta: 500 })],
    ['DELETE', () => database.delete(ledgerEntries)],
  ])('rejects %s', async (_, runStatement) => {
    await createEntry(await createMember(dependencies), 'quiz', 50);

    await expect(runStatement()).rejects.toMatchObject({
      cause: { message: 'ledger_entries is append-only' },
    });
  });
});
