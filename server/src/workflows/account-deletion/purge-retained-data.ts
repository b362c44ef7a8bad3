import { subHours } from 'date-fns';
import { and, eq, exists, isNotNull, isNull, lte, or } from 'drizzle-orm';
import { giveaways } from '../../platform/database/schema/giveaways.ts';
import { retainedEmails } from '../../platform/database/schema/retained-emails.ts';
import { users } from '../../platform/database/schema/users.ts';
import type { Dependencies } from '../../platform/dependencies.ts';

const HANDLE_RETENTION_HOURS = 30 * 24;

async function releaseHandles({ database, clock }: Dependencies): Promise<void> {
  const cutoff = subHours(clock.now(), HANDLE_RETENTION_HOURS);
  await database
    .update(users)
    .set({ handle: null })
    .where(and(lte(users.deletedAt, cutoff), isNotNull(users.handle)));
}

async function deleteObsoleteEmailHashes({ database, clock }: Dependencies): Promise<void> {
  const endedGiveaway = database
    .select()
    .from(giveaways)
    .where(
      and(
        eq(giveaways.id, retainedEmails.giveawayId),
        or(lte(giveaways.endsAt, clock.now()), isNotNull(giveaways.cancelReason))
      )
    );
  const restoredMember = database
    .select()
    .from(users)
    .where(and(eq(users.id, retainedEmails.suspendedUserId), isNull(users.suspendedAt)));
  await database.delete(retainedEmails).where(or(exists(endedGiveaway), exists(restoredMember)));
}

/** Removes what a deleted account leaves behind, once it has served its purpose. */
export async function purgeRetainedData(dependencies: Dependencies): Promise<void> {
  await releaseHandles(dependencies);
  await deleteObsoleteEmailHashes(dependencies);
}
