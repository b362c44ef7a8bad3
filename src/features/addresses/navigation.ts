import { AddressBookScreen } from './screens/AddressBookScreen';

export const addressScreens = {
  AddressBook: { screen: AddressBookScreen },
};
