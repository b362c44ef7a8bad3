import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { Section } from '@/components/Section';
import { SeeAllLink } from '@/components/SeeAllLink';
import { Skeleton } from '@/components/states/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useBadges } from '../api/hooks';
import { formatBadgeStatus } from '../formatBadgeStatus';
import { BadgeCoin } from './BadgeCoin';
import { BadgeSheet } from './BadgeSheet';

const COIN_COUNT = 5;

/** A profile's section of badges, the earned ones first. */
export function BadgeStrip({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation('badges');
  const navigation = useNavigation();
  const { data, error } = useBadges(userId);
  const [openBadge, setOpenBadge] = useState<Schemas['Badge'] | null>(null);
  const badges = data && [
    ...data.filter(badge => badge.earnedAt),
    ...data.filter(badge => !badge.earnedAt),
  ];

  return (
    <Section
      title={t('title')}
      accessory={<SeeAllLink onPress={() => navigation.navigate('Badges', { userId })} />}
    >
      {!badges && error ? (
        <Text color="textMuted">{getErrorMessage(error)}</Text>
      ) : (
        <View className="max-w-sm flex-row justify-between">
          {badges?.slice(0, COIN_COUNT).map(badge => (
            <Touchable
              key={badge.key}
              label={`${t(`names.${badge.key}`)}, ${formatBadgeStatus(badge)}`}
              onPress={() => setOpenBadge(badge)}
            >
              <BadgeCoin badge={badge} size={54} />
            </Touchable>
          )) ??
            Array.from({ length: COIN_COUNT }, (_, index) => (
              <Skeleton key={index} className="size-[54px] rounded-full" />
            ))}
        </View>
      )}
      {openBadge && <BadgeSheet badge={openBadge} onClose={() => setOpenBadge(null)} />}
    </Section>
  );
}
