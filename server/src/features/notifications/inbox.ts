import { and, desc, eq, isNull, lte, notInArray, type SQL, sql } from 'drizzle-orm';
import { categoryByType } from '../../core/notifications/alert-categories.ts';
import { NOTIFICATION_TYPES, notifications } from '../../platform/database/schema/notifications.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import {
  createKeyset,
  createPage,
  type Page,
  PAGE_QUERY_LIMIT,
  type SequenceCursor,
} from '../../platform/http/pagination.ts';
import type { Notification, UnreadSummary } from './schemas.ts';
import { getNotificationSettings } from './settings.ts';

const notificationColumns = {
  id: notifications.id,
  type: notifications.type,
  targetId: notifications.targetId,
  subject: notifications.subject,
  detail: notifications.detail,
  createdAt: notifications.createdAt,
  isRead: sql<boolean>`${notifications.readAt} is not null`,
};

function isUnreadBy(userId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

export async function listNotifications(
  { database }: Dependencies,
  userId: string,
  cursor: SequenceCursor
): Promise<Page<Notification>> {
  const keyset = createKeyset([notifications.id], 'desc', cursor);
  const rows = await database
    .select(notificationColumns)
    .from(notifications)
    .where(and(eq(notifications.userId, userId), keyset.condition))
    .orderBy(...keyset.order)
    .limit(PAGE_QUERY_LIMIT);
  return createPage(rows, notification => [notification.id]);
}

export async function getUnreadSummary(
  dependencies: Dependencies,
  userId: string
): Promise<UnreadSummary> {
  const { database } = dependencies;
  const unreadCount = await database.$count(notifications, isUnreadBy(userId));
  if (unreadCount === 0) return { unreadCount, latestAlert: null };

  const { mutedCategories } = await getNotificationSettings(dependencies, userId);
  const mutedTypes = NOTIFICATION_TYPES.filter(type =>
    mutedCategories.some(category => category === categoryByType[type])
  );
  const [latestAlert = null] = await database
    .select(notificationColumns)
    .from(notifications)
    .where(and(isUnreadBy(userId), notInArray(notifications.type, mutedTypes)))
    .orderBy(desc(notifications.id))
    .limit(1);
  return { unreadCount, latestAlert };
}

export async function markNotificationsRead(
  { database, clock }: Dependencies,
  userId: string,
  lastId: number
): Promise<void> {
  await database
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(isUnreadBy(userId), lte(notifications.id, lastId)));
}
