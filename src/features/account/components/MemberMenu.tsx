import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Notice } from '@/components/Notice';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/auth/api/hooks';
import { AccountCard } from './AccountCard';
import { ActivityMenu } from './ActivityMenu';
import { ExportDataRow } from './ExportDataRow';
import { LanguageRow } from './LanguageRow';
import { LegalMenu } from './LegalMenu';
import { SignOutRow } from './SignOutRow';

export function MemberMenu(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const accountQuery = useAccount();
  const account = accountQuery.data;

  return (
    <>
      {account?.isSuspended && <Notice tone="danger" icon={ShieldAlert} message={t('suspended')} />}
      <QueryBoundary query={accountQuery} skeleton={<Skeleton className="h-32 rounded-card" />}>
        {data => <AccountCard account={data} />}
      </QueryBoundary>
      {account?.role === 'staff' && !account.isSuspended && (
        <Card>
          <MenuRow
            icon={ShieldCheck}
            label={t('menu.staff')}
            onPress={() => navigation.navigate('Staff')}
          />
        </Card>
      )}
      <ActivityMenu />
      <Card>
        <MenuRow
          icon={Bell}
          label={t('menu.notifications')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <LanguageRow />
        <MenuRow
          icon={Ban}
          label={t('menu.blockedMembers')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <ExportDataRow />
      </Card>
      <LegalMenu />
      <Card>
        <SignOutRow />
        <MenuRow
          icon={Trash}
          label={t('deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
      {account && (
        <Text variant="caption" color="textMuted" className="text-center">
          {t('signedInAs', { email: account.email })}
        </Text>
      )}
    </>
  );
}
