import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointsIcon } from '@/components/PointsIcon';
import { Text } from '@/components/Text';
import { formatNumber } from '@/i18n/format';

/** For a wallet `GradientCard`. */
export function WalletBalance({ balance }: { balance: number }): ReactElement {
  const { t } = useTranslation('rewards');
  return (
    <View
      accessible
      aria-label={t('wallet.balanceLabel', { count: balance })}
      className="max-w-full"
    >
      <Text variant="label" color="onDarkMuted">
        {t('wallet.title')}
      </Text>
      <View className="flex-row items-center gap-2">
        <PointsIcon size={28} />
        <Text
          variant="display"
          color="onDark"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
        >
          {formatNumber(balance)}
        </Text>
      </View>
    </View>
  );
}
