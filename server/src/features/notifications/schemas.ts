import { z } from '@hono/zod-openapi';
import {
  ALERT_CATEGORIES,
  deviceTokens,
  NOTIFICATION_TYPES,
} from '../../platform/database/schema/notifications.ts';
import { createTextSchema, Id, makeNullable, Timestamp } from '../../platform/http/schemas.ts';

const AlertCategory = z.enum(ALERT_CATEGORIES).openapi('AlertCategory');

export const Notification = z
  .object({
    id: z.int(),
    type: z.enum(NOTIFICATION_TYPES),
    targetId: Id.nullable(),
    subject: z.string(),
    detail: z.string().nullable(),
    createdAt: Timestamp,
    isRead: z.boolean(),
  })
  .openapi('Notification');

export type Notification = z.infer<typeof Notification>;

export const UnreadSummary = z
  .object({
    unreadCount: z.int(),
    latestAlert: makeNullable(Notification).openapi({
      description: 'The newest unread notification that is not muted',
    }),
  })
  .openapi('UnreadSummary');

export type UnreadSummary = z.infer<typeof UnreadSummary>;

export const ReadMarker = z
  .object({
    lastId: z.int().min(0).openapi({ description: 'The newest notification that the member saw' }),
  })
  .openapi('ReadMarker');

export const NotificationSettings = z
  .object({ mutedCategories: z.array(AlertCategory).max(ALERT_CATEGORIES.length) })
  .openapi('NotificationSettings');

export type NotificationSettings = z.infer<typeof NotificationSettings>;

export const DeviceToken = z
  .object({ pushId: createTextSchema(1, 500), platform: z.enum(deviceTokens.platform.enumValues) })
  .openapi('DeviceToken');

export type DeviceToken = z.infer<typeof DeviceToken>;
