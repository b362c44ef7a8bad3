import { eq, or } from 'drizzle-orm';
import {
  deviceTokens,
  notificationSettings,
} from '../../platform/database/schema/notifications.ts';
import { lockActiveUser } from '../../platform/database/user-locks.ts';
import type { Dependencies } from '../../platform/dependencies.ts';
import type { Viewer } from '../../platform/http/viewer.ts';
import type { DeviceToken, NotificationSettings } from './schemas.ts';

export async function getNotificationSettings(
  { database }: Dependencies,
  userId: string
): Promise<NotificationSettings> {
  const [settings] = await database
    .select()
    .from(notificationSettings)
    .where(eq(notificationSettings.userId, userId));
  return { mutedCategories: settings?.mutedCategories ?? [] };
}

export async function saveNotificationSettings(
  { database }: Dependencies,
  userId: string,
  settings: NotificationSettings
): Promise<void> {
  await database
    .insert(notificationSettings)
    .values({ userId, ...settings })
    .onConflictDoUpdate({ target: notificationSettings.userId, set: settings });
}

/** A device belongs to the session that registered it last. */
export function saveDeviceToken(
  { database }: Dependencies,
  { id, sessionId }: Viewer,
  token: DeviceToken
): Promise<void> {
  return database.transaction(async transaction => {
    await lockActiveUser(transaction, id);
    await transaction
      .delete(deviceTokens)
      .where(or(eq(deviceTokens.sessionId, sessionId), eq(deviceTokens.pushId, token.pushId)));
    await transaction.insert(deviceTokens).values({ sessionId, ...token });
  });
}
