import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientCard } from '@/components/GradientCard';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/auth/api/hooks';
import { useWalletEntries } from '../api/hooks';
import { WalletBalance } from '../components/WalletBalance';
import { WalletEntryRow } from '../components/WalletEntryRow';

function BalanceCard(): ReactElement | null {
  const { t } = useTranslation('rewards');
  const account = useAccount().data;
  if (!account) return null;
  return (
    <GradientCard gradient="wallet" className="mx-4 my-1 gap-1 p-4">
      <WalletBalance balance={account.walletBalance} />
      <Text variant="caption" color="onDarkMuted">
        {t('history.earnedTotal', { count: account.points })}
      </Text>
    </GradientCard>
  );
}

export function WalletHistoryScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  return (
    <Screen>
      <Header title={t('history.title')} />
      <PaginatedList
        query={useWalletEntries()}
        header={<BalanceCard />}
        renderItem={entry => <WalletEntryRow entry={entry} />}
        skeleton={<RowSkeleton />}
        empty={{
          icon: Wallet,
          title: t('history.emptyTitle'),
          message: t('history.emptyMessage'),
          action: {
            label: t('history.emptyAction'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Rewards' }, { pop: true }),
          },
        }}
      />
    </Screen>
  );
}
