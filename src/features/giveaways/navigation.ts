import { modalOptions } from '@/components/layout/screenOptions';
import { renderWithAccount } from '@/features/auth/components/AccountRequired';
import { GiveawayDetailScreen } from './screens/GiveawayDetailScreen';
import { GiveawayFormScreen } from './screens/GiveawayFormScreen';
import { GiveawaysScreen } from './screens/GiveawaysScreen';
import { GiveawayTicketsScreen } from './screens/GiveawayTicketsScreen';
import { StaffGiveawaysScreen } from './screens/StaffGiveawaysScreen';

export const giveawayScreens = {
  Giveaways: { screen: GiveawaysScreen, linking: 'giveaways' },
  GiveawayDetail: { screen: GiveawayDetailScreen, linking: 'giveaways/:giveawayId' },
  GiveawayTickets: { screen: GiveawayTicketsScreen, linking: 'giveaways/:giveawayId/tickets' },
  StaffGiveaways: {
    screen: StaffGiveawaysScreen,
    layout: renderWithAccount,
    linking: 'staff/giveaways',
  },
  GiveawayForm: { screen: GiveawayFormScreen, layout: renderWithAccount, options: modalOptions },
};
