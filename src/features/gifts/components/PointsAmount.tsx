import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointsIcon } from '@/components/PointsIcon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';

export function PointsAmount({
  points,
  isLarge,
}: {
  points: number;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-label={t('points', { count: points })}
      className="flex-row items-center gap-1.5"
    >
      <PointsIcon size={isLarge ? 22 : 16} />
      <Text variant={isLarge ? 'heading' : 'bodyStrong'}>{formatNumber(points)}</Text>
    </View>
  );
}
