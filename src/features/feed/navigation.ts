import { FeedScreen } from './screens/FeedScreen';
import { StaffFeedScreen } from './screens/StaffFeedScreen';

export const feedScreens = {
  Feed: { screen: FeedScreen },
  StaffFeed: { screen: StaffFeedScreen },
};
