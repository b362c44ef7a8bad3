import { ProfileScreen } from './screens/ProfileScreen';

export const profileScreens = {
  Profile: { screen: ProfileScreen, linking: 'members/:userId' },
};
