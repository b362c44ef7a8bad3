import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '@/features/account/screens/MeScreen';
import { ContestsScreen } from '@/features/contests/screens/ContestsScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Contests: { screen: ContestsScreen, linking: 'contests' },
    Me: { screen: MeScreen, linking: 'me' },
  },
});
