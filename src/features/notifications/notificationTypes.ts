import type { NavigationProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import type { Schemas } from '@/api/types';
import type { Tone } from '@/components/tones';
import { i18n } from '@/i18n/i18n';

type Notification = Schemas['Notification'];

type OpenTarget = (
  navigation: Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>,
  targetId: string
) => void;

const openContest: OpenTarget = (navigation, contestId) =>
  navigation.navigate('ContestDetail', { contestId });
const openEntries: OpenTarget = navigation => navigation.navigate('MyEntries');

export const notificationTypes: Record<
  Notification['type'],
  { icon: LucideIcon; tone: Tone; openTarget: OpenTarget }
> = {
  entry_approved: { icon: Check, tone: 'success', openTarget: openContest },
  entry_rejected: { icon: X, tone: 'danger', openTarget: openEntries },
  contest_opened: { icon: Megaphone, tone: 'accent', openTarget: openContest },
  contest_cancelled: { icon: Ban, tone: 'warning', openTarget: openContest },
  contest_won: { icon: Trophy, tone: 'rank', openTarget: openEntries },
};

export function getNotificationTitle({ type, subject }: Notification): string {
  return i18n.t(`notifications:types.${type}`, { subject });
}
