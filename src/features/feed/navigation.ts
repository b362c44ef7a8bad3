import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { FeedScreen } from './screens/FeedScreen';
import { PostFormScreen } from './screens/PostFormScreen';
import { PostImportScreen } from './screens/PostImportScreen';
import { StaffFeedScreen } from './screens/StaffFeedScreen';

export const feedScreens = {
  Feed: { screen: FeedScreen, linking: 'feed' },
  StaffFeed: { screen: StaffFeedScreen, layout: renderWithAccount, linking: 'staff/feed' },
  PostForm: { screen: PostFormScreen, layout: renderWithAccount, options: modalOptions },
  PostImport: { screen: PostImportScreen, layout: renderWithAccount, options: modalOptions },
};
