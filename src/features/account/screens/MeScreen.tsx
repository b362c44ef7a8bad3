import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { TabHeader } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { MenuRow } from '@/components/MenuRow';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { useAccount } from '@/features/auth/api/hooks';
import { SignInPrompt } from '@/features/auth/components/SignInPrompt';
import { InboxButton } from '@/features/notifications/components/InboxButton';
import { useUserId } from '@/store/session';
import { AccountCard } from '../components/AccountCard';
import { LanguageRow } from '../components/LanguageRow';
import { SignOutRow } from '../components/SignOutRow';

function MemberMenu(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <>
      <QueryBoundary query={account} skeleton={<Skeleton className="h-[86px] rounded-card" />}>
        {data => <AccountCard account={data} />}
      </QueryBoundary>
      {account.data?.role === 'staff' && (
        <Card>
          <MenuRow
            icon={ShieldCheck}
            label={t('menu.staff')}
            onPress={() => navigation.navigate('Staff')}
          />
        </Card>
      )}
      <Card>
        <MenuRow
          icon={Camera}
          label={t('menu.entries')}
          onPress={() => navigation.navigate('MyEntries')}
        />
      </Card>
      <Card>
        <MenuRow
          icon={Bell}
          label={t('menu.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
      </Card>
      <Card>
        <SignOutRow />
      </Card>
    </>
  );
}

function GuestMenu(): ReactElement {
  return (
    <>
      <SignInPrompt />
      <Card>
        <LanguageRow />
      </Card>
    </>
  );
}

export function MeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('tabs.Me')}>
        <InboxButton />
      </TabHeader>
      <ScreenContent>{useUserId() ? <MemberMenu /> : <GuestMenu />}</ScreenContent>
    </Screen>
  );
}
