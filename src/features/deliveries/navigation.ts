import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { ClaimPrizeScreen } from './screens/ClaimPrizeScreen';
import { MyDeliveriesScreen } from './screens/MyDeliveriesScreen';

export const deliveryScreens = {
  MyDeliveries: { screen: MyDeliveriesScreen, layout: renderWithAccount, linking: 'me/deliveries' },
  ClaimPrize: { screen: ClaimPrizeScreen, layout: renderWithAccount, options: modalOptions },
};
