import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import Camera from 'lucide-react-native/icons/camera';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import MonitorCheck from 'lucide-react-native/icons/monitor-check';
import Shapes from 'lucide-react-native/icons/shapes';
import Swords from 'lucide-react-native/icons/swords';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Schemas } from '@/api/types';
import type { Metal } from '@/theme/colors';

export const badgeCoins: Record<Schemas['BadgeKey'], { icon: LucideIcon; metal: Metal }> = {
  founding_member: { icon: Flag, metal: 'gold' },
  complete_setup: { icon: MonitorCheck, metal: 'lime' },
  multi_brand: { icon: Shapes, metal: 'violet' },
  dedicated: { icon: Flame, metal: 'bronze' },
  arena_champion: { icon: Swords, metal: 'violet' },
  crowd_favourite: { icon: Heart, metal: 'silver' },
  contender: { icon: Camera, metal: 'lime' },
  podium: { icon: Trophy, metal: 'gold' },
  collector: { icon: Boxes, metal: 'bronze' },
};
