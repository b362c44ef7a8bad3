import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { DeleteAccountScreen } from './screens/DeleteAccountScreen';

export const accountScreens = {
  DeleteAccount: {
    screen: DeleteAccountScreen,
    layout: renderWithAccount,
    options: modalOptions,
    linking: 'me/delete',
  },
};
