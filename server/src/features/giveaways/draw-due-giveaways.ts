import { and, eq, lte } from 'drizzle-orm';
import { createPrize } from '../../core/prizes/create-prize.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import type { User } from '../../platform/database/schema/users.ts';
import { lockUsers } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { computeWinnerIndex, getGiveawayStatus, type Giveaway } from './giveaway-rules.ts';
import { isGiveawayUndecided, lockGiveaway } from './lock-giveaway.ts';

async function lockTicketOwner(
  transaction: Transaction,
  giveawayId: string,
  ticketIndex: number | null
): Promise<User | undefined> {
  if (ticketIndex === null) return undefined;
  const [ticket] = await transaction
    .select({ userId: tickets.userId })
    .from(tickets)
    .where(and(eq(tickets.giveawayId, giveawayId), eq(tickets.ticketIndex, ticketIndex)));
  if (!ticket?.userId) return undefined;
  const [owner] = await lockUsers(transaction, [ticket.userId]);
  return owner;
}

/**
 * Joins and deletions lock a user first, so the draw must lock its winner before the giveaway.
 * The winner therefore comes from an unlocked `snapshot`. If a ticket was committed since, the
 * transaction changes nothing and the draw restarts from the current row.
 */
async function drawGiveaway(dependencies: Dependencies, snapshot: Giveaway): Promise<void> {
  const newerSnapshot = await dependencies.database.transaction(async transaction => {
    const winnerTicketIndex = computeWinnerIndex(snapshot);
    const winner = await lockTicketOwner(transaction, snapshot.id, winnerTicketIndex);
    const giveaway = await lockGiveaway(transaction, snapshot.id);
    const now = dependencies.clock.now();
    if (getGiveawayStatus(giveaway, now) !== 'drawing') return null;
    if (giveaway.ticketCount !== snapshot.ticketCount) return giveaway;

    const { id, title, prize } = giveaway;
    await transaction
      .update(giveaways)
      .set({ drawnAt: now, winnerTicketIndex })
      .where(eq(giveaways.id, id));
    // The result always stands. A suspended winner keeps the prize, in case staff restore them.
    if (winner?.role === 'member' && !winner.deletedAt) {
      await createPrize(
        transaction,
        { userId: winner.id, source: 'giveaway', sourceId: id, sourceTitle: title, name: prize },
        now
      );
    }
    return null;
  });
  if (newerSnapshot) await drawGiveaway(dependencies, newerSnapshot);
}

export async function drawDueGiveaways(dependencies: Dependencies): Promise<void> {
  const dueGiveaways = await dependencies.database
    .select()
    .from(giveaways)
    .where(and(isGiveawayUndecided, lte(giveaways.endsAt, dependencies.clock.now())));
  for (const giveaway of dueGiveaways) await drawGiveaway(dependencies, giveaway);
}
