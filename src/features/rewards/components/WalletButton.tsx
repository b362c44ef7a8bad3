import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PointsIcon } from '@/components/PointsIcon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAccount } from '@/features/auth/api/hooks';
import { formatNumber } from '@/i18n/format';

/** The balance, for a tab's header. A guest has none. */
export function WalletButton(): ReactElement | null {
  const { t } = useTranslation('rewards');
  const navigation = useNavigation();
  const account = useAccount().data;
  if (!account) return null;

  return (
    <Touchable
      label={t('wallet.balanceLabel', { count: account.walletBalance })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Rewards' })}
      className="min-h-11 justify-center"
    >
      <View className="min-h-10 flex-row items-center gap-1.5 rounded-full bg-surface-muted pl-2.5 pr-3.5">
        <PointsIcon size={20} />
        <Text variant="bodyStrong">{formatNumber(account.walletBalance)}</Text>
      </View>
    </Touchable>
  );
}
