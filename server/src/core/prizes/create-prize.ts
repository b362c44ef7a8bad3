import { addHours } from 'date-fns';
import type { Transaction } from '../../platform/database/client.ts';
import { prizes } from '../../platform/database/schema/prizes.ts';
import { createNotification } from '../notifications/create-notification.ts';

const CLAIM_PERIOD_HOURS = 30 * 24;

type Prize = Pick<
  typeof prizes.$inferInsert,
  'userId' | 'source' | 'sourceId' | 'sourceTitle' | 'name'
>;

/** Awards a prize and tells its winner. The caller holds the winner's lock. */
export async function createPrize(
  transaction: Transaction,
  prize: Prize,
  now: Date
): Promise<void> {
  await transaction
    .insert(prizes)
    .values({ ...prize, awardedAt: now, claimDeadline: addHours(now, CLAIM_PERIOD_HOURS) });
  await createNotification(
    transaction,
    prize.userId,
    {
      type: `${prize.source}_won`,
      targetId: prize.sourceId,
      subject: prize.sourceTitle,
      detail: prize.name,
    },
    now
  );
}
