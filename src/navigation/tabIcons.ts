import Trophy from 'lucide-react-native/icons/trophy';
import User from 'lucide-react-native/icons/user';

export const tabIcons = { Contests: Trophy, Me: User };

export type TabName = keyof typeof tabIcons;
