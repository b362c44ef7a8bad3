import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LampDesk from 'lucide-react-native/icons/lamp-desk';
import Laptop from 'lucide-react-native/icons/laptop';
import Monitor from 'lucide-react-native/icons/monitor';
import Mouse from 'lucide-react-native/icons/mouse';
import Package from 'lucide-react-native/icons/package';
import PcCase from 'lucide-react-native/icons/pc-case';
import Speaker from 'lucide-react-native/icons/speaker';
import type { Schemas } from '@/api/types';

export const categoryIcons: Record<Schemas['GearCategory'], LucideIcon> = {
  keyboard: Keyboard,
  mouse: Mouse,
  monitor: Monitor,
  audio: Speaker,
  desk: LampDesk,
  chair: Armchair,
  pc: PcCase,
  laptop: Laptop,
  other: Package,
};

export const GEAR_CATEGORIES = Object.keys(categoryIcons) as Schemas['GearCategory'][];

export function getGearName({ brand, model = '' }: { brand: string; model?: string }): string {
  return `${brand.trim()} ${model.trim()}`.trim();
}
