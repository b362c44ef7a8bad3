import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { BlockedMembersScreen } from './screens/BlockedMembersScreen';
import { RestrictionsScreen } from './screens/RestrictionsScreen';

export const moderationScreens = {
  BlockedMembers: {
    screen: BlockedMembersScreen,
    layout: renderWithAccount,
    linking: 'me/blocked',
  },
  Restrictions: {
    screen: RestrictionsScreen,
    layout: renderWithAccount,
    linking: 'staff/restrictions',
  },
};
