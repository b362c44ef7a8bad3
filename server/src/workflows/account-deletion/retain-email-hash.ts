import { and, eq, gt, isNull } from 'drizzle-orm';
import { computeEmailHash } from '../../core/members/email-hash.ts';
import type { Transaction } from '../../platform/database/client.ts';
import { giveaways, tickets } from '../../platform/database/schema/giveaways.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import type { User } from '../../platform/database/schema/users.ts';

/** Keeps a new account with this email from escaping a suspension or getting more tickets. */
export async function retainEmailHash(
  transaction: Transaction,
  authSecret: string,
  user: User & { email: string },
  now: Date
): Promise<void> {
  const emailHash = computeEmailHash(authSecret, user.email);

  if (user.suspendedAt) {
    await transaction
      .insert(retainedEmails)
      .values({ emailHash, suspendedUserId: user.id })
      .onConflictDoUpdate({
        target: [retainedEmails.emailHash, retainedEmails.giveawayId],
        set: { suspendedUserId: user.id },
      });
  }

  const openGiveaways = await transaction
    .selectDistinct({ giveawayId: giveaways.id })
    .from(tickets)
    .innerJoin(giveaways, eq(giveaways.id, tickets.giveawayId))
    .where(
      and(eq(tickets.userId, user.id), gt(giveaways.endsAt, now), isNull(giveaways.cancelReason))
    )
    .orderBy(giveaways.id);
  if (openGiveaways.length > 0) {
    await transaction
      .insert(retainedEmails)
      .values(openGiveaways.map(({ giveawayId }) => ({ emailHash, giveawayId })))
      .onConflictDoNothing();
  }
}
