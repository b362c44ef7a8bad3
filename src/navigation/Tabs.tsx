import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { MeScreen } from '@/features/account/screens/MeScreen';
import { ContestsScreen } from '@/features/contests/screens/ContestsScreen';
import { RankScreen } from '@/features/leaderboard/screens/RankScreen';
import { RewardsScreen } from '@/features/rewards/screens/RewardsScreen';
import { GalleryScreen } from '@/features/setups/screens/GalleryScreen';
import { TabBar } from './TabBar';

export const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  tabBar: props => <TabBar {...props} />,
  screens: {
    Contests: { screen: ContestsScreen, linking: 'contests' },
    Gallery: { screen: GalleryScreen, linking: 'gallery' },
    Rank: { screen: RankScreen, linking: 'rank' },
    Rewards: { screen: RewardsScreen, linking: 'rewards' },
    Me: { screen: MeScreen, linking: 'me' },
  },
});
