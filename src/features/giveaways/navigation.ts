import { GiveawaysScreen } from './screens/GiveawaysScreen';
import { GiveawayDetailScreen } from './screens/GiveawayDetailScreen';
import { StaffGiveawaysScreen } from './screens/StaffGiveawaysScreen';

export const giveawayScreens = {
  Giveaways: { screen: GiveawaysScreen },
  GiveawayDetail: { screen: GiveawayDetailScreen },
  StaffGiveaways: { screen: StaffGiveawaysScreen },
};
