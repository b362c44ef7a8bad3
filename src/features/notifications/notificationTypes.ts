import type { NavigationProp } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Wallet from 'lucide-react-native/icons/wallet';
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
const openGiveaway: OpenTarget = (navigation, giveawayId) =>
  navigation.navigate('GiveawayDetail', { giveawayId });

const openQuizResult: OpenTarget = (navigation, quizId) =>
  navigation.navigate('QuizResult', { quizId });
const openDeliveries: OpenTarget = navigation => navigation.navigate('MyDeliveries');
const openWallet: OpenTarget = navigation => navigation.navigate('WalletHistory');
const openSetups: OpenTarget = navigation => navigation.navigate('MySetups');
const openAccount: OpenTarget = navigation =>
  navigation.navigate('Tabs', { screen: 'Me' }, { pop: true });

export const notificationTypes: Record<
  Notification['type'],
  { icon: LucideIcon; tone: Tone; openTarget: OpenTarget }
> = {
  entry_approved: { icon: Check, tone: 'success', openTarget: openContest },
  entry_rejected: { icon: X, tone: 'danger', openTarget: openEntries },
  contest_opened: { icon: Megaphone, tone: 'accent', openTarget: openContest },
  contest_cancelled: { icon: Ban, tone: 'warning', openTarget: openContest },
  contest_won: { icon: Trophy, tone: 'rank', openTarget: openEntries },
  giveaway_opened: { icon: Ticket, tone: 'accent', openTarget: openGiveaway },
  giveaway_cancelled: { icon: Ban, tone: 'warning', openTarget: openGiveaway },
  giveaway_won: { icon: Trophy, tone: 'rank', openTarget: openGiveaway },
  quiz_cancelled: { icon: Ban, tone: 'warning', openTarget: openQuizResult },
  quiz_won: { icon: Trophy, tone: 'rank', openTarget: openQuizResult },
  monthly_won: { icon: Trophy, tone: 'rank', openTarget: openDeliveries },
  delivery_shipped: { icon: Truck, tone: 'success', openTarget: openDeliveries },
  delivery_cancelled: { icon: X, tone: 'danger', openTarget: openDeliveries },
  wallet_adjusted: { icon: Wallet, tone: 'accent', openTarget: openWallet },
  setup_hidden: { icon: EyeOff, tone: 'danger', openTarget: openSetups },
  setup_restored: { icon: Eye, tone: 'success', openTarget: openSetups },
  entry_hidden: { icon: EyeOff, tone: 'danger', openTarget: openEntries },
  entry_restored: { icon: Eye, tone: 'success', openTarget: openEntries },
  account_suspended: { icon: Ban, tone: 'danger', openTarget: openAccount },
  account_restored: { icon: Check, tone: 'success', openTarget: openAccount },
};

export function getNotificationTitle({ type, subject }: Notification): string {
  return i18n.t(`notifications:types.${type}`, { subject });
}

/** A reason or a prize explains itself, but a tracking code needs a label. */
export function getNotificationDetail({ type, detail }: Notification): string | null {
  return type === 'delivery_shipped' && detail !== null
    ? i18n.t('notifications:trackingCode', { code: detail })
    : detail;
}
