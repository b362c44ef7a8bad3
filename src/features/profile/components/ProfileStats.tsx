import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';

const STAT_NAMES = ['points', 'receivedHeartCount', 'setupCount'] as const;

export function ProfileStats({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Card className="flex-row py-3">
      {STAT_NAMES.map((name, index) => (
        <View
          key={name}
          accessible
          aria-label={`${t(`stats.${name}`)}: ${formatNumber(profile[name])}`}
          className={clsx('flex-1 items-center px-1', index > 0 && 'border-l border-border')}
        >
          <Text variant="subheading" numberOfLines={1} adjustsFontSizeToFit>
            {formatNumber(profile[name])}
          </Text>
          <Text variant="caption" color="textMuted">
            {t(`stats.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}
