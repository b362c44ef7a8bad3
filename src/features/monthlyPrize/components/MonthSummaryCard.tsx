import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';
import { Coin } from '@/components/Coin';
import { GradientCard } from '@/components/GradientCard';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatDate } from '@/i18n/format';
import { formatLastDay } from '../months';

export function MonthSummaryCard({ summary }: { summary: Schemas['MonthSummary'] }): ReactElement {
  const { t } = useTranslation('monthlyPrize');
  const { month, prize, hasEnded } = summary;
  if (!prize)
    return <Notice icon={Gift} message={t(hasEnded ? 'staff.hadNoPrize' : 'staff.hasNoPrize')} />;

  return (
    <GradientCard gradient="prize" className="flex-row items-center gap-3.5 p-4">
      <View>
        <Coin icon={Gift} metal="gold" size={56} />
      </View>
      <View className="flex-1 items-start gap-1">
        <Text variant="subheading" color="onDark">
          {prize.name}
        </Text>
        <Text variant="caption" color="onDarkMuted">
          {t('staff.quantity', { count: prize.quantity, sponsor: prize.sponsor })}
        </Text>
        <Chip
          tone="overlay"
          label={
            prize.closedAt
              ? t('staff.awarded', { date: formatDate(prize.closedAt) })
              : t('staff.closes', { date: formatLastDay(month) })
          }
        />
      </View>
    </GradientCard>
  );
}
