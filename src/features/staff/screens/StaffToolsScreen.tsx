import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Gift from 'lucide-react-native/icons/gift';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Radio from 'lucide-react-native/icons/radio';
import Ticket from 'lucide-react-native/icons/ticket';
import Wallet from 'lucide-react-native/icons/wallet';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { MenuRow } from '@/components/MenuRow';

export function StaffToolsScreen(): ReactElement {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('tools.title')} />
      <ScreenContent>
        <Card>
          <MenuRow
            icon={Trophy}
            label={t('tools.contests')}
            onPress={() => navigation.navigate('StaffContests')}
          />
          <MenuRow
            icon={Ticket}
            label={t('tools.giveaways')}
            onPress={() => navigation.navigate('StaffGiveaways')}
          />
          <MenuRow
            icon={Radio}
            label={t('tools.quizzes')}
            onPress={() => navigation.navigate('StaffQuizzes')}
          />
          <MenuRow
            icon={Newspaper}
            label={t('tools.feed')}
            onPress={() => navigation.navigate('StaffFeed')}
          />
        </Card>
        <Card>
          <MenuRow
            icon={Gift}
            label={t('tools.gifts')}
            onPress={() => navigation.navigate('StaffGifts')}
          />
          <MenuRow
            icon={CalendarCheck}
            label={t('tools.monthlyPrize')}
            onPress={() => navigation.navigate('StaffMonthlyPrize')}
          />
          <MenuRow
            icon={Wallet}
            label={t('tools.walletAdjustment')}
            onPress={() => navigation.navigate('WalletAdjustment')}
          />
        </Card>
        <Card>
          <MenuRow
            icon={ScrollText}
            label={t('auditLog.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        </Card>
      </ScreenContent>
    </Screen>
  );
}
