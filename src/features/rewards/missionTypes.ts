import type { NavigationProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Radio from 'lucide-react-native/icons/radio';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { Schemas } from '@/api/types';

type Navigation = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

interface MissionType {
  icon: LucideIcon;
  openScreen: (navigation: Navigation) => void;
}

const heartMission: MissionType = {
  icon: Heart,
  openScreen: navigation => navigation.navigate('Tabs', { screen: 'Gallery' }, { pop: true }),
};

export const missionTypes: Record<Schemas['Mission']['key'], MissionType> = {
  daily_hearts: heartMission,
  weekly_hearts: heartMission,
  enter_contest: {
    icon: Trophy,
    openScreen: navigation => navigation.navigate('Tabs', { screen: 'Contests' }, { pop: true }),
  },
  answer_quiz: { icon: Radio, openScreen: navigation => navigation.navigate('QuizLobby') },
  join_giveaway: { icon: Ticket, openScreen: navigation => navigation.navigate('Giveaways') },
  upload_setup: { icon: ImagePlus, openScreen: navigation => navigation.navigate('MySetups') },
};

export function isMissionComplete({ progress, target }: Schemas['Mission']): boolean {
  return progress >= target;
}
