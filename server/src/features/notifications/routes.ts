import { createRoute } from '@hono/zod-openapi';
import { accountAccess, memberAccess } from '../../platform/http/access.ts';
import { createPageSchema, SequenceCursorQuery } from '../../platform/http/pagination.ts';
import {
  createRouter,
  emptyResponses,
  describeJsonBody,
  describeJsonResponses,
} from '../../platform/http/router.ts';
import { getUnreadSummary, listNotifications, markNotificationsRead } from './inbox.ts';
import {
  DeviceToken,
  Notification,
  NotificationSettings,
  ReadMarker,
  UnreadSummary,
} from './schemas.ts';
import { getNotificationSettings, saveDeviceToken, saveNotificationSettings } from './settings.ts';

export const notificationRoutes = createRouter();

notificationRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    request: { query: SequenceCursorQuery },
    responses: describeJsonResponses(createPageSchema(Notification)),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(
      await listNotifications(dependencies, viewer.id, context.req.valid('query').cursor),
      200
    );
  }
);

notificationRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/notifications/unread',
    summary: 'Get the unread count and the latest alert',
    responses: describeJsonResponses(UnreadSummary),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await getUnreadSummary(dependencies, viewer.id), 200);
  }
);

notificationRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'put',
    path: '/notifications/read-marker',
    summary: 'Mark the notifications up to an id as read',
    request: { body: describeJsonBody(ReadMarker) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await markNotificationsRead(dependencies, viewer.id, context.req.valid('json').lastId);
    return context.body(null, 204);
  }
);

notificationRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Get the muted alert categories',
    responses: describeJsonResponses(NotificationSettings),
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    return context.json(await getNotificationSettings(dependencies, viewer.id), 200);
  }
);

notificationRoutes.openapi(
  createRoute({
    ...accountAccess,
    method: 'put',
    path: '/me/notification-settings',
    summary: 'Set the muted alert categories',
    request: { body: describeJsonBody(NotificationSettings) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await saveNotificationSettings(dependencies, viewer.id, context.req.valid('json'));
    return context.body(null, 204);
  }
);

notificationRoutes.openapi(
  createRoute({
    ...memberAccess,
    method: 'put',
    path: '/me/device-token',
    summary: "Register this session's push token",
    request: { body: describeJsonBody(DeviceToken) },
    responses: emptyResponses,
  }),
  async context => {
    const { dependencies, viewer } = context.var;
    await saveDeviceToken(dependencies, viewer, context.req.valid('json'));
    return context.body(null, 204);
  }
);
