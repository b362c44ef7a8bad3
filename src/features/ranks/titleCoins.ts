import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Hammer from 'lucide-react-native/icons/hammer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sprout from 'lucide-react-native/icons/sprout';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Metal } from '@/theme/colors';
import type { RankTitle } from './rankTitles';

export const titleCoins: Record<RankTitle['key'], { icon: LucideIcon; metal: Metal }> = {
  newcomer: { icon: Sprout, metal: 'lime' },
  tinkerer: { icon: Wrench, metal: 'bronze' },
  builder: { icon: Hammer, metal: 'silver' },
  enthusiast: { icon: Sparkles, metal: 'violet' },
  master: { icon: Gem, metal: 'violet' },
  legend: { icon: Crown, metal: 'gold' },
};
