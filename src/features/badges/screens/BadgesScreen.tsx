import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent } from '@/components/layout/Screen';
import { QueryBoundary } from '@/components/states/QueryBoundary';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { useBadges } from '../api/hooks';
import { badgeCoins } from '../badgeCoins';
import { BadgeSheet } from '../components/BadgeSheet';
import { BadgeTile } from '../components/BadgeTile';

const GRID_CLASS_NAME = '-mx-1 flex-row flex-wrap gap-y-6 pt-2';

function BadgeGridSkeleton(): ReactElement {
  return (
    <View className={GRID_CLASS_NAME}>
      {Object.keys(badgeCoins).map(key => (
        <View key={key} className="w-1/3 items-center gap-3 pb-6">
          <Skeleton className="size-[84px] rounded-full" />
          <Skeleton className="h-3 w-16 rounded-full" />
        </View>
      ))}
    </View>
  );
}

export function BadgesScreen({
  route,
}: StaticScreenProps<{ userId?: string } | undefined>): ReactElement {
  const { t } = useTranslation('badges');
  const query = useBadges(route.params?.userId);
  const [openBadge, setOpenBadge] = useState<Schemas['Badge'] | null>(null);

  return (
    <Screen>
      <Header title={t('title')} />
      <ScreenContent>
        <QueryBoundary query={query} skeleton={<BadgeGridSkeleton />}>
          {badges => (
            <>
              <View className={GRID_CLASS_NAME}>
                {badges.map(badge => (
                  <BadgeTile key={badge.key} badge={badge} onPress={() => setOpenBadge(badge)} />
                ))}
              </View>
              <Text variant="caption" color="textMuted" className="pt-4 text-center">
                {t('summary', {
                  earnedCount: badges.filter(badge => badge.earnedAt).length,
                  totalCount: badges.length,
                })}
              </Text>
            </>
          )}
        </QueryBoundary>
      </ScreenContent>
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </Screen>
  );
}
