import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

/** How far the wallet is from a gift's cost. */
export function WalletProgress({ balance, cost }: { balance: number; cost: number }): ReactElement {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const shortfall = cost - balance;

  return (
    <View className="pt-1">
      <ProgressBar fraction={balance / cost} label={t('detail.progress')} />
      <View className="min-h-11 flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {shortfall > 0
            ? t('detail.shortfall', { count: shortfall })
            : t('detail.balance', { count: balance })}
        </Text>
        {shortfall > 0 && (
          <Touchable
            label={t('detail.seeMissions')}
            onPress={() => navigation.navigate('Missions')}
            className="min-h-11 justify-center"
          >
            <Text variant="label" color="accent">
              {t('detail.seeMissions')}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
