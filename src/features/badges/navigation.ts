import { BadgesScreen } from './screens/BadgesScreen';

export const badgeScreens = {
  Badges: { screen: BadgesScreen, linking: 'badges' },
};
