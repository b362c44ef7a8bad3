import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { MissionsScreen } from './screens/MissionsScreen';
import { WalletAdjustmentScreen } from './screens/WalletAdjustmentScreen';
import { WalletHistoryScreen } from './screens/WalletHistoryScreen';

export const rewardScreens = {
  WalletHistory: { screen: WalletHistoryScreen, layout: renderWithAccount, linking: 'me/wallet' },
  Missions: { screen: MissionsScreen, linking: 'missions' },
  WalletAdjustment: {
    screen: WalletAdjustmentScreen,
    layout: renderWithAccount,
    options: modalOptions,
    linking: 'staff/wallet-adjustment',
  },
};
