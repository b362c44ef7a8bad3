import * as Notifications from 'expo-notifications';
import type { PushService } from '../push';
import { deviceReminderService } from './reminders';

export const devicePushService: PushService = {
  async register() {
    // Remote and local notifications share one permission.
    if (!(await deviceReminderService.requestPermission())) return null;

    // A build without push credentials has no token. The inbox works without one.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && String(token.data);
  },
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(handler);
    return () => subscription.remove();
  },
};
