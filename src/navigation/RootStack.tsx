import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens } from '@/features/auth/navigation';
import { contestScreens } from '@/features/contests/navigation';
import { entryScreens } from '@/features/entries/navigation';
import { notificationScreens } from '@/features/notifications/navigation';
import { staffScreens } from '@/features/staff/navigation';
import { setupScreens } from '@/features/setups/navigation';
import { viewerScreens } from '@/features/viewer/navigation';
import { profileScreens } from '@/features/profile/navigation';
import { moderationScreens } from '@/features/moderation/navigation';
import { badgeScreens } from '@/features/badges/navigation';
import { rankScreens } from '@/features/ranks/navigation';
import { rewardScreens } from '@/features/rewards/navigation';
import { addressScreens } from '@/features/addresses/navigation';
import { giftScreens } from '@/features/gifts/navigation';
import { deliveryScreens } from '@/features/deliveries/navigation';
import { monthlyPrizeScreens } from '@/features/monthlyPrize/navigation';
import { giveawayScreens } from '@/features/giveaways/navigation';
import { quizScreens } from '@/features/quiz/navigation';
import { feedScreens } from '@/features/feed/navigation';
import { accountScreens } from '@/features/account/navigation';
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
    ...setupScreens,
    ...viewerScreens,
    ...profileScreens,
    ...moderationScreens,
    ...badgeScreens,
    ...rankScreens,
    ...rewardScreens,
    ...addressScreens,
    ...giftScreens,
    ...deliveryScreens,
    ...monthlyPrizeScreens,
    ...giveawayScreens,
    ...quizScreens,
    ...feedScreens,
    ...accountScreens,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

// Types `useNavigation` everywhere, so that no feature imports this module.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
