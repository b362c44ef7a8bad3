import { useNavigation } from '@react-navigation/native';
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
