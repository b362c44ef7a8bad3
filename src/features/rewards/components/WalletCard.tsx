import { useNavigation } from '@react-navigation/native';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { GradientCard } from '@/components/GradientCard';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/auth/api/hooks';
import { CheckInButton } from './CheckInButton';
import { StreakStrip } from './StreakStrip';
import { WalletBalance } from './WalletBalance';

function GuestCard(): ReactElement {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  return (
    <GradientCard gradient="wallet" className="gap-3.5 p-4">
      <View className="gap-0.5">
        <Text variant="heading" color="onDark">
          {t('guest.title')}
        </Text>
        <Text color="onDarkMuted">{t('guest.message')}</Text>
      </View>
      <StreakStrip state={{ streak: 0, hasCheckedInToday: false }} />
      <Button label={t('guest.action')} onPress={() => navigation.navigate('SignIn')} />
    </GradientCard>
  );
}

function MemberCard({ account }: { account: Schemas['Account'] }): ReactElement {
  const { t } = useTranslation('rewards');
  return (
    <GradientCard gradient="wallet" className="gap-3.5 p-4">
      <View className="flex-row flex-wrap items-start justify-between gap-1">
        <WalletBalance balance={account.walletBalance} />
        {account.streak > 0 && (
          <Chip
            tone="overlay"
            icon={Flame}
            label={t('checkIn.streak', { count: account.streak })}
          />
        )}
      </View>
      <StreakStrip state={account} />
      <CheckInButton state={account} />
    </GradientCard>
  );
}

export function WalletCard(): ReactElement {
  const query = useAccount();
  if (!query.isEnabled) return <GuestCard />;
  return (
    <QueryBoundary query={query} skeleton={<Skeleton className="h-52 rounded-photo" />}>
      {account => <MemberCard account={account} />}
    </QueryBoundary>
  );
}
