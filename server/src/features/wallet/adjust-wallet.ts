import { and, eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createLedgerEntry } from '../../core/ledger/create-ledger-entry.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import { ledgerEntries } from '../../platform/database/schema/points.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';
import type { WalletAdjustmentInput } from './schemas.ts';

/** Far below the limit of the integer column, which later rewards must not overflow. */
const MAX_WALLET_BALANCE = 10_000_000;

export function adjustWallet(
  { database, clock }: Dependencies,
  staffId: string,
  { id, userId, delta, reason }: WalletAdjustmentInput
): Promise<void> {
  return database.transaction(async transaction => {
    const [user] = await lockUsers(transaction, [userId]);
    if (!user?.registeredAt || user.deletedAt) throw createNotFoundError('Member', userId);

    const [existingEntry] = await transaction
      .select({ delta: ledgerEntries.delta })
      .from(ledgerEntries)
      .where(
        and(
          eq(ledgerEntries.userId, userId),
          eq(ledgerEntries.reason, 'admin'),
          eq(ledgerEntries.referenceKey, id)
        )
      );
    // A retry after a lost response succeeds again.
    if (existingEntry?.delta === delta) return;
    if (existingEntry) {
      throw new AppError(
        409,
        'adjustment_already_applied',
        `Adjustment ${id} was applied with delta ${existingEntry.delta}.`
      );
    }
    // Otherwise staff could credit themselves, and spend it after losing the role.
    if (user.role === 'staff') {
      throw new AppError(409, 'staff_wallet_not_adjustable', `User ${userId} has the staff role.`);
    }
    if (delta > 0 && user.walletBalance + delta > MAX_WALLET_BALANCE) {
      throw new AppError(
        409,
        'wallet_limit_exceeded',
        `walletBalance must not exceed ${MAX_WALLET_BALANCE}.`
      );
    }

    const now = clock.now();
    const subject = delta > 0 ? `+${delta}` : String(delta);
    await createLedgerEntry(transaction, { userId, delta, reason: 'admin', referenceKey: id }, now);
    await createNotification(
      transaction,
      userId,
      { type: 'wallet_adjusted', targetId: id, subject, detail: reason },
      now
    );
    await recordStaffAction(
      transaction,
      { staffId, action: 'wallet_adjusted', targetId: id, memberId: userId, subject, reason },
      now
    );
  });
}
