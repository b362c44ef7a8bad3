import { WalletHistoryScreen } from './screens/WalletHistoryScreen';
import { MissionsScreen } from './screens/MissionsScreen';
import { WalletAdjustmentScreen } from './screens/WalletAdjustmentScreen';

export const rewardScreens = {
  WalletHistory: { screen: WalletHistoryScreen },
  Missions: { screen: MissionsScreen },
  WalletAdjustment: { screen: WalletAdjustmentScreen },
};
