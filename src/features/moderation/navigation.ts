import { BlockedMembersScreen } from './screens/BlockedMembersScreen';

export const moderationScreens = {
  BlockedMembers: { screen: BlockedMembersScreen },
};
