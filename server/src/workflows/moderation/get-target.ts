import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import { entries } from '../../platform/database/schema/contests.ts';
import { groupPosts } from '../../platform/database/schema/feed.ts';
import type { ReportTargetType } from '../../platform/database/schema/reports.ts';
import { setups } from '../../platform/database/schema/setups.ts';
import { users } from '../../platform/database/schema/users.ts';
import { createNotFoundError } from '../../platform/errors.ts';

const POST_SUBJECT_LENGTH = 80;

interface Target {
  /** Null for a post. */
  ownerId: string | null;
  /** What notifications and the audit log call it. Empty for a member: they store no handle. */
  subject: string;
}

function selectTarget(
  transaction: Transaction,
  type: ReportTargetType,
  id: string
): Promise<Target[]> {
  switch (type) {
    case 'setup':
      return transaction
        .select({ ownerId: setups.userId, subject: setups.title })
        .from(setups)
        .where(eq(setups.id, id));
    case 'entry':
      return transaction
        .select({ ownerId: entries.userId, subject: entries.title })
        .from(entries)
        .where(and(eq(entries.id, id), eq(entries.status, 'approved')));
    case 'post':
      return transaction
        .select({
          ownerId: sql<null>`null`,
          subject: sql<string>`left(${groupPosts.excerpt}, ${POST_SUBJECT_LENGTH})`,
        })
        .from(groupPosts)
        .where(eq(groupPosts.id, id));
    case 'user':
      return transaction
        .select({ ownerId: users.id, subject: sql<string>`''` })
        .from(users)
        .where(and(eq(users.id, id), isNotNull(users.registeredAt), isNull(users.deletedAt)));
  }
}

/** Finds anything that was published and is not deleted, whether blocked, hidden or suspended. */
export async function getTarget(
  transaction: Transaction,
  type: ReportTargetType,
  id: string
): Promise<Target> {
  const [target] = await selectTarget(transaction, type, id);
  if (!target) throw createNotFoundError(`Target of type ${type}`, id);
  return target;
}
