import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Coin } from '@/components/Coin';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent, ScreenFooter } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useAccount } from '@/features/auth/api/hooks';
import { RankProgressBar } from '../components/RankProgressBar';
import { RankTitleRow } from '../components/RankTitleRow';
import { getRankProgress, RANK_TITLES } from '../rankTitles';
import { titleCoins } from '../titleCoins';

function CurrentTitleCard({ points }: { points: number }): ReactElement {
  const { t } = useTranslation(['ranks', 'common']);
  const { key } = getRankProgress(points).title;
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-center gap-3.5">
        <Coin {...titleCoins[key]} size={72} />
        <View className="flex-1">
          <Text variant="heading">{t(`titles.${key}`)}</Text>
          <Text color="textMuted">{t('common:points', { count: points })}</Text>
        </View>
      </View>
      <RankProgressBar points={points} />
    </Card>
  );
}

export function RankTitlesScreen(): ReactElement {
  const { t } = useTranslation('ranks');
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenContent>
        {account.isEnabled && (
          <QueryBoundary query={account} skeleton={<Skeleton className="h-36 rounded-card" />}>
            {({ points }) => <CurrentTitleCard points={points} />}
          </QueryBoundary>
        )}
        <Card className="py-1.5">
          {RANK_TITLES.map(title => (
            <RankTitleRow key={title.key} title={title} points={account.data?.points} />
          ))}
        </Card>
        <Text variant="caption" color="textMuted">
          {t('explanation')}
        </Text>
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('earnPoints')} onPress={() => navigation.navigate('Missions')} />
      </ScreenFooter>
    </Screen>
  );
}
