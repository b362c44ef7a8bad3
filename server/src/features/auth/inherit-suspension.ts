import { and, eq, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import { users } from '../../platform/database/schema/users.ts';

/** Suspends a new account if its mailbox belonged to a suspended one that was deleted. */
export async function inheritSuspension(
  transaction: Transaction,
  userId: string,
  emailHash: string
): Promise<void> {
  // The row stays, so that an account with a `+tag` does not use up the suspension.
  const [inherited] = await transaction
    .update(retainedEmails)
    .set({ suspendedUserId: userId })
    .from(users)
    .where(
      and(
        eq(retainedEmails.emailHash, emailHash),
        eq(users.id, retainedEmails.suspendedUserId),
        isNotNull(users.suspendedAt)
      )
    )
    .returning({ suspendedAt: users.suspendedAt });
  if (inherited) await transaction.update(users).set(inherited).where(eq(users.id, userId));
}
