import { eq } from 'drizzle-orm';
import { recordStaffAction } from '../../core/audit-log/record-staff-action.ts';
import { createNotification } from '../../core/notifications/create-notification.ts';
import { cancelRedemption } from '../../core/redemptions/cancel-redemption.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { getOnlyRow } from '../../platform/database/results.ts';
import { deliveries } from '../../platform/database/schema/deliveries.ts';
import { redemptions } from '../../platform/database/schema/gifts.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import type { User } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError, createNotFoundError } from '../../platform/errors.ts';

interface LockedDelivery {
  id: string;
  name: string;
  isRedemption: boolean;
  recipient: User;
}

/** Every change of a delivery's status holds its recipient's lock, so one of a race wins. */
async function lockPendingDelivery(transaction: Transaction, id: string): Promise<LockedDelivery> {
  const hasId = eq(deliveries.id, id);
  const [owner] = await transaction.select({ id: deliveries.userId }).from(deliveries).where(hasId);
  if (!owner) throw createNotFoundError('Delivery', id);
  const recipient = getOnlyRow(await lockUsers(transaction, [owner.id]));

  const { name, source, status } = getOnlyRow(
    await transaction.select().from(deliveries).where(hasId)
  );
  if (status !== 'requested') {
    throw new AppError(409, 'delivery_not_pending', `Delivery ${id} is ${status}, not requested.`);
  }
  return { id, name, isRedemption: source === 'gift', recipient };
}

interface Resolution {
  staffId: string;
  action: 'delivery_shipped' | 'delivery_cancelled';
  reason?: string;
  trackingCode?: string | null;
}

async function recordResolution(
  transaction: Transaction,
  { id: targetId, name: subject, recipient }: LockedDelivery,
  { staffId, action, reason, trackingCode }: Resolution,
  now: Date
): Promise<void> {
  await createNotification(
    transaction,
    recipient.id,
    { type: action, targetId, subject, detail: reason ?? trackingCode },
    now
  );
  await recordStaffAction(
    transaction,
    { staffId, action, targetId, memberId: recipient.id, subject, reason },
    now
  );
}

export function shipDelivery(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  trackingCode: string | null
): Promise<void> {
  return database.transaction(async transaction => {
    const delivery = await lockPendingDelivery(transaction, id);
    if (delivery.recipient.suspendedAt) {
      throw new AppError(
        409,
        'recipient_suspended',
        `The recipient of delivery ${id} is suspended.`
      );
    }
    const table = delivery.isRedemption ? redemptions : prizes;
    await transaction
      .update(table)
      .set({ status: 'shipped', trackingCode })
      .where(eq(table.id, id));
    await recordResolution(
      transaction,
      delivery,
      { staffId, action: 'delivery_shipped', trackingCode },
      clock.now()
    );
  });
}

/** Refunds a redemption, or refuses a claimed prize. */
export function cancelDelivery(
  { database, clock }: Dependencies,
  staffId: string,
  id: string,
  reason: string
): Promise<void> {
  return database.transaction(async transaction => {
    const delivery = await lockPendingDelivery(transaction, id);
    const now = clock.now();
    if (delivery.isRedemption) {
      await cancelRedemption(transaction, id, reason, now);
    } else {
      await transaction
        .update(prizes)
        .set({ status: 'cancelled', cancelReason: reason })
        .where(eq(prizes.id, id));
    }
    await recordResolution(
      transaction,
      delivery,
      { staffId, action: 'delivery_cancelled', reason },
      now
    );
  });
}
