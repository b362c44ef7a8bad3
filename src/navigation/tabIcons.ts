import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Gift from 'lucide-react-native/icons/gift';
import Images from 'lucide-react-native/icons/images';
import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';

export const tabIcons = {
  Contests: Trophy,
  Gallery: Images,
  Rank: ChartNoAxesColumn,
  Rewards: Gift,
  Me: User,
};

export type TabName = keyof typeof tabIcons;
