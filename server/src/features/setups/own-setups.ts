import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { createNotFoundError } from '../../platform/errors.ts';

/** A hidden setup is gone for its owner too: it cannot be changed, and is outside the limit. */
export function isOwnSetup(userId: string): SQL | undefined {
  return and(eq(setups.userId, userId), isNull(setups.hiddenAt));
}

export async function assertOwnSetup(
  transaction: Transaction,
  userId: string,
  setupId: string
): Promise<void> {
  const rowCount = await transaction.$count(
    setups,
    and(eq(setups.id, setupId), isOwnSetup(userId))
  );
  if (rowCount === 0) throw createNotFoundError('Setup', setupId);
}
