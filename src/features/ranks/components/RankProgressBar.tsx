import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { getRankProgress } from '../rankTitles';

export function RankProgressBar({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('ranks');
  const { next, fraction } = getRankProgress(points);
  const label = next
    ? t('toNext', { count: next.remainingPoints, title: t(`titles.${next.title.key}`) })
    : t('highest');
  return (
    <View className="gap-1.5">
      <ProgressBar fraction={fraction} label={label} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </View>
  );
}
