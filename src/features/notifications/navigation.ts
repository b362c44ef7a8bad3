import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { InboxScreen } from './screens/InboxScreen';
import { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';

export const notificationScreens = {
  Inbox: { screen: InboxScreen, layout: renderWithAccount, linking: 'notifications' },
  NotificationSettings: {
    screen: NotificationSettingsScreen,
    layout: renderWithAccount,
    linking: 'notifications/settings',
  },
};
