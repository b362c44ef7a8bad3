import * as Notifications from 'expo-notifications';
import type { PushService } from '../push';

export const devicePushService: PushService = {
  async register() {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync('default', {
      name: 'Deskglow',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    const { granted } = await Notifications.requestPermissionsAsync();
    if (!granted) return null;

    // A build without push credentials has no token. The inbox works without one.
    const token = await Notifications.getDevicePushTokenAsync().catch(() => null);
    return token && String(token.data);
  },
  onReceive(handler) {
    const subscription = Notifications.addNotificationReceivedListener(handler);
    return () => subscription.remove();
  },
};
