import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type { ReminderService } from '../reminders';

const CHANNEL_ID = 'default';
/** From Android 14, SCHEDULE_EXACT_ALARM is denied until the member grants it. */
const NEEDS_EXACT_ALARM_GRANT = Platform.OS === 'android' && Platform.Version >= 34;

// Without a handler, a reminder that is due while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

/** Clears the response, which would otherwise reopen its screen when Android recreates the app. */
function consumePath(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? path : null;
}

export const deviceReminderService: ReminderService = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Deskglow',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  openExactAlarmSettings: NEEDS_EXACT_ALARM_GRANT
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : undefined,
  async schedule({ id, title, body, time, path }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: time,
        channelId: CHANNEL_ID,
      },
    });
  },
  cancel: Notifications.cancelScheduledNotificationAsync,
  cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
  getLaunchPath: () => consumePath(Notifications.getLastNotificationResponse()),
  onOpen(handler) {
    const subscription = Notifications.addNotificationResponseReceivedListener(response => {
      const path = consumePath(response);
      if (path) handler(path);
    });
    return () => subscription.remove();
  },
};
