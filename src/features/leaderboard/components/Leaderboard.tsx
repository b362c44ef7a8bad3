import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { PaginatedList } from '@/components/states/PaginatedList';
import { RowSkeleton } from '@/components/states/Skeleton';
import { MonthlyPrizeBanner } from '@/features/monthlyPrize/components/MonthlyPrizeBanner';
import { useUserId } from '@/store/session';
import { type Board, useLeaderboard } from '../api/hooks';
import { LeaderboardRow, OwnRow } from './LeaderboardRow';
import { Podium } from './Podium';

const banner = (
  <View className="px-4 pt-3">
    <MonthlyPrizeBanner />
  </View>
);

export function Leaderboard({ board }: { board: Board }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const navigation = useNavigation();
  const isGuest = useUserId() === null;
  const leaderboard = useLeaderboard(board);
  const ownRow = leaderboard.data?.find(item => item.id === 'summary')?.ownRow;

  return (
    <>
      <PaginatedList
        query={leaderboard}
        header={board === 'points' ? banner : undefined}
        renderItem={item =>
          item.id === 'summary' ? (
            <Podium rows={item.podiumRows} board={board} />
          ) : (
            <LeaderboardRow row={item} board={board} />
          )
        }
        skeleton={<RowSkeleton />}
        empty={{
          icon: Trophy,
          title: t('empty.title'),
          message: t('empty.message'),
          action: { label: t('empty.action'), onPress: () => navigation.navigate('Missions') },
        }}
      />
      {ownRow && <OwnRow row={ownRow} board={board} />}
      {isGuest && (
        <Button
          label={t('signIn')}
          className="mx-3 mb-2"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </>
  );
}
