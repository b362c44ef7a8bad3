import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { ContestDetailScreen } from './screens/ContestDetailScreen';
import { ContestFormScreen } from './screens/ContestFormScreen';
import { ContestResultsScreen } from './screens/ContestResultsScreen';
import { StaffContestsScreen } from './screens/StaffContestsScreen';

export const contestScreens = {
  ContestDetail: { screen: ContestDetailScreen, linking: 'contests/:contestId' },
  StaffContests: {
    screen: StaffContestsScreen,
    layout: renderWithAccount,
    linking: 'staff/contests',
  },
  ContestForm: { screen: ContestFormScreen, layout: renderWithAccount, options: modalOptions },
  ContestResults: {
    screen: ContestResultsScreen,
    layout: renderWithAccount,
    options: modalOptions,
  },
};
