import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GradientCard } from '@/components/GradientCard';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';
import { useMonthProgress } from '../api/hooks';
import { formatLastDay, formatMonth } from '../months';

/** Renders nothing in a month without a prize. */
export function MonthlyPrizeBanner(): ReactElement | null {
  const { t } = useTranslation('monthlyPrize');
  const { data } = useMonthProgress();
  if (!data?.prize) return null;

  const { month, threshold, gain, prize } = data;
  const title = t('banner.title', { month: formatMonth(month, 'name') });
  const remainingPoints = threshold - (gain ?? 0);
  const goalKey = gain === null ? 'banner.threshold' : 'banner.remaining';

  return (
    <GradientCard gradient="prize" className="gap-2 p-3.5">
      <View className="flex-row items-center gap-2">
        <Icon icon={Gift} size={18} color="primary" />
        <Text variant="bodyStrong" color="onDark" role="heading" className="flex-1">
          {title}
        </Text>
        {gain !== null && (
          <Text variant="label" color="onDark">
            {formatNumber(gain)} / {formatNumber(threshold)}
          </Text>
        )}
      </View>
      {gain !== null && <ProgressBar isOnDark fraction={gain / threshold} label={title} />}
      <View className="gap-0.5">
        <Text variant="captionStrong" color="onDark">
          {remainingPoints > 0
            ? t(goalKey, { count: remainingPoints, date: formatLastDay(month), name: prize.name })
            : t('banner.eligible', { name: prize.name })}
        </Text>
        <Text variant="caption" color="onDarkMuted">
          {t('banner.rule', { count: prize.quantity, sponsor: prize.sponsor })}
        </Text>
      </View>
    </GradientCard>
  );
}
