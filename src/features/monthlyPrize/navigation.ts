import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { MonthlyPrizeFormScreen } from './screens/MonthlyPrizeFormScreen';
import { StaffMonthlyPrizeScreen } from './screens/StaffMonthlyPrizeScreen';

export const monthlyPrizeScreens = {
  StaffMonthlyPrize: {
    screen: StaffMonthlyPrizeScreen,
    layout: renderWithAccount,
    linking: 'staff/monthly-prize',
  },
  MonthlyPrizeForm: {
    screen: MonthlyPrizeFormScreen,
    layout: renderWithAccount,
    options: modalOptions,
  },
};
