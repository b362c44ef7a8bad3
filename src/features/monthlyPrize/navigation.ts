import { StaffMonthlyPrizeScreen } from './screens/StaffMonthlyPrizeScreen';

export const monthlyPrizeScreens = {
  StaffMonthlyPrize: { screen: StaffMonthlyPrizeScreen },
};
