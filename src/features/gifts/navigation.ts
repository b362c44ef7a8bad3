import { GiftDetailScreen } from './screens/GiftDetailScreen';
import { StaffGiftsScreen } from './screens/StaffGiftsScreen';

export const giftScreens = {
  GiftDetail: { screen: GiftDetailScreen },
  StaffGifts: { screen: StaffGiftsScreen },
};
