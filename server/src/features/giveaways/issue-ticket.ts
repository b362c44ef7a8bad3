import { and, eq } from 'drizzle-orm';
import { computeEmailHash } from '../../core/members/email-hash.ts';
import { recordActivity } from '../../core/missions/record-activity.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import { lockParticipant } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import { AppError } from '../../platform/errors.ts';
import { listBonusTasks, listOwnTickets } from './bonus-tasks.ts';
import { getGiveawayStatus } from './giveaway-rules.ts';
import { lockGiveaway } from './lock-giveaway.ts';
import type { IssuedTicket, TicketSource } from './schemas.ts';

async function assertEmailNotRetained(
  transaction: Transaction,
  emailHash: string,
  giveawayId: string
): Promise<void> {
  const retainedCount = await transaction.$count(
    retainedEmails,
    and(eq(retainedEmails.emailHash, emailHash), eq(retainedEmails.giveawayId, giveawayId))
  );
  if (retainedCount > 0) {
    throw new AppError(
      409,
      'joined_before_deletion',
      `A deleted account with this email has tickets in giveaway ${giveawayId}.`
    );
  }
}

/** Idempotent per `source`: a repeated request returns the ticket that the first one received. */
export function issueTicket(
  { database, clock, authSecret }: Dependencies,
  userId: string,
  giveawayId: string,
  source: TicketSource
): Promise<IssuedTicket> {
  return database.transaction(async transaction => {
    const { email } = await lockParticipant(transaction, userId);
    const ownTickets = await listOwnTickets(transaction, userId, giveawayId);
    const existingTicket = ownTickets.find(ticket => ticket.source === source);
    if (existingTicket) return { index: existingTicket.ticketIndex };

    const giveaway = await lockGiveaway(transaction, giveawayId);
    const now = clock.now();
    if (getGiveawayStatus(giveaway, now) !== 'open') {
      throw new AppError(409, 'giveaway_closed', `Giveaway ${giveawayId} is not open.`);
    }

    if (source === 'join') {
      if (email) {
        await assertEmailNotRetained(transaction, computeEmailHash(authSecret, email), giveawayId);
      }
      await recordActivity(
        transaction,
        { userId, type: 'giveaway_joined', subjectId: giveawayId },
        now
      );
    } else {
      const tasks = await listBonusTasks(transaction, userId, ownTickets, now);
      if (!tasks.some(task => task.source === source && task.status === 'claimable')) {
        throw new AppError(
          409,
          'bonus_task_incomplete',
          `Join giveaway ${giveawayId} and complete the ${source} task first.`
        );
      }
    }

    const ticketIndex = giveaway.ticketCount;
    await transaction
      .insert(tickets)
      .values({ giveawayId, ticketIndex, userId, source, createdAt: now });
    await transaction
      .update(giveaways)
      .set({ ticketCount: ticketIndex + 1 })
      .where(eq(giveaways.id, giveawayId));
    return { index: ticketIndex };
  });
}
