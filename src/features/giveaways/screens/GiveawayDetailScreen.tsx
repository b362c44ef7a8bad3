import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ShareButton } from '@/components/ShareButton';
import { getVisibleData, QueryBoundary } from '@/components/states/QueryBoundary';
import { PhotoSkeleton, RowSkeleton } from '@/components/states/Skeleton';
import { useGiveaway } from '../api/hooks';
import { DrawnGiveaway } from '../components/DrawnGiveaway';
import { UndrawnGiveaway } from '../components/UndrawnGiveaway';

const skeleton = (
  <View className="gap-3 px-4 pt-1">
    <PhotoSkeleton aspectClassName="aspect-[4/3]" />
    <RowSkeleton />
    <RowSkeleton />
    <RowSkeleton />
  </View>
);

export function GiveawayDetailScreen({
  route,
}: StaticScreenProps<{ giveawayId: string }>): ReactElement {
  const { t } = useTranslation('giveaways');
  const { giveawayId } = route.params;
  const query = useGiveaway(giveawayId);
  const title = getVisibleData(query)?.title;

  return (
    <Screen>
      <Header title={t('detailTitle')}>
        {title !== undefined && <ShareButton title={title} path={`giveaways/${giveawayId}`} />}
      </Header>
      <QueryBoundary query={query} skeleton={skeleton}>
        {giveaway =>
          giveaway.seed === null ? (
            <UndrawnGiveaway giveaway={giveaway} />
          ) : (
            <DrawnGiveaway giveaway={giveaway} seed={giveaway.seed} />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
