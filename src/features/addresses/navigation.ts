import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { AddressBookScreen } from './screens/AddressBookScreen';
import { AddressFormScreen } from './screens/AddressFormScreen';

export const addressScreens = {
  AddressBook: { screen: AddressBookScreen, layout: renderWithAccount, linking: 'me/addresses' },
  AddressForm: { screen: AddressFormScreen, layout: renderWithAccount, options: modalOptions },
};
