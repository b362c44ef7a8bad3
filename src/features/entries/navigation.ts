import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { EntryFormScreen } from './screens/EntryFormScreen';
import { MyEntriesScreen } from './screens/MyEntriesScreen';

export const entryScreens = {
  EntryForm: { screen: EntryFormScreen, layout: renderWithAccount, options: modalOptions },
  MyEntries: { screen: MyEntriesScreen, layout: renderWithAccount, linking: 'me/entries' },
};
