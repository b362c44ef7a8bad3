import { eq, type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../platform/database/client.ts';
import {
  notifications,
  type NotificationType,
} from '../../platform/database/schema/notifications.ts';
import { users } from '../../platform/database/schema/users.ts';
import { categoryByType } from './alert-categories.ts';

interface NotificationContent {
  type: NotificationType;
  subject: string;
  targetId?: string;
  detail?: string | null;
}

/**
 * Notifies, in one statement, every registered account whose `users` row matches `recipients`.
 * The row lock waits for a concurrent account deletion, and then skips that account.
 */
export async function createNotifications(
  transaction: Transaction,
  recipients: SQL,
  { type, subject, targetId, detail }: NotificationContent,
  now: Date
): Promise<void> {
  const isEmailPending = categoryByType[type] === 'wins';
  await transaction.execute(sql`
    insert into ${notifications} (user_id, type, target_id, subject, detail, is_email_pending, created_at)
    select ${users.id}, ${type}, ${targetId ?? null}, ${subject}, ${detail ?? null}, ${isEmailPending}, ${now}
    from ${users}
    where ${users.registeredAt} is not null and ${users.deletedAt} is null and ${recipients}
    for key share of ${users}
  `);
}

export function createNotification(
  transaction: Transaction,
  userId: string,
  content: NotificationContent,
  now: Date
): Promise<void> {
  return createNotifications(transaction, eq(users.id, userId), content, now);
}
