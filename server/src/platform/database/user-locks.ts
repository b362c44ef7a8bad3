import { inArray } from 'drizzle-orm';
import { AppError } from '../errors.ts';
import type { Transaction } from './client.ts';
import { type User, users } from './schema/users.ts';

/**
 * Call this first in a transaction, with every member whose data it changes. The id order
 * prevents deadlocks, and NO KEY UPDATE lets other transactions insert rows that reference them.
 */
export function lockUsers(transaction: Transaction, userIds: string[]): Promise<User[]> {
  return transaction
    .select()
    .from(users)
    .where(inArray(users.id, userIds))
    .orderBy(users.id)
    .for('no key update');
}

/** Repeats the route's check under the lock: a deletion or suspension may have just committed. */
export function assertActiveUser(user: User | undefined): asserts user is User {
  if (!user || user.deletedAt) throw new AppError(401, 'unauthorized', 'The account was deleted.');
  if (user.suspendedAt) throw new AppError(403, 'account_suspended', 'The account is suspended.');
}

export async function lockActiveUser(transaction: Transaction, userId: string): Promise<User> {
  const [user] = await lockUsers(transaction, [userId]);
  assertActiveUser(user);
  return user;
}

/** Locks a member who is about to compete or redeem, which staff accounts may not do. */
export async function lockParticipant(transaction: Transaction, userId: string): Promise<User> {
  const user = await lockActiveUser(transaction, userId);
  if (user.role === 'staff') {
    throw new AppError(403, 'staff_not_eligible', 'Staff accounts cannot compete or redeem.');
  }
  return user;
}
