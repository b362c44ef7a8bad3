import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens } from '@/features/auth/navigation';
import { contestScreens } from '@/features/contests/navigation';
import { entryScreens } from '@/features/entries/navigation';
import { notificationScreens } from '@/features/notifications/navigation';
import { staffScreens } from '@/features/staff/navigation';
import { RootLayout } from './RootLayout';
import { Tabs } from './Tabs';

export const RootStack = createNativeStackNavigator({
  // Also puts the tabs beneath a screen that a link opens.
  initialRouteName: 'Tabs',
  screenOptions: { headerShown: false },
  layout: ({ children }) => <RootLayout>{children}</RootLayout>,
  screens: {
    Tabs,
    ...authScreens,
    ...contestScreens,
    ...entryScreens,
    ...notificationScreens,
    ...staffScreens,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

// Types `useNavigation` everywhere, so that no feature imports this module.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
