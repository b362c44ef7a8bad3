import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { GiftDetailScreen } from './screens/GiftDetailScreen';
import { GiftFormScreen } from './screens/GiftFormScreen';
import { StaffGiftsScreen } from './screens/StaffGiftsScreen';

export const giftScreens = {
  GiftDetail: { screen: GiftDetailScreen, linking: 'gifts/:giftId' },
  StaffGifts: { screen: StaffGiftsScreen, layout: renderWithAccount, linking: 'staff/gifts' },
  GiftForm: { screen: GiftFormScreen, layout: renderWithAccount, options: modalOptions },
};
