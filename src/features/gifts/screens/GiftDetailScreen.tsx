import type { StaticScreenProps } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Hero, HeroScreen } from '@/components/layout/HeroScreen';
import { ScreenFooter } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Section } from '@/components/Section';
import { usePullToRefresh } from '@/components/states/usePullToRefresh';
import { Text } from '@/components/Text';
import { AddressPicker } from '@/features/addresses/components/AddressPicker';
import { useAddressChoice } from '@/features/addresses/hooks/useAddressChoice';
import { useAccount } from '@/features/auth/api/hooks';
import { useGift } from '../api/hooks';
import { PointsAmount } from '../components/PointsAmount';
import { RedeemButton } from '../components/RedeemButton';
import { StockChip } from '../components/StockChip';
import { WalletProgress } from '../components/WalletProgress';

export function GiftDetailScreen({ route }: StaticScreenProps<{ giftId: string }>): ReactElement {
  const { t } = useTranslation(['gifts', 'common']);
  const { giftId } = route.params;
  const giftQuery = useGift(giftId);
  const { data: account } = useAccount();
  const addressChoice = useAddressChoice();
  const refreshControl = usePullToRefresh();

  return (
    <HeroScreen query={giftQuery} getTitle={gift => gift.name}>
      {(gift, onScroll) => (
        <>
          <ScrollView onScroll={onScroll} scrollEventThrottle={32} refreshControl={refreshControl}>
            <Hero photo={<RemotePhoto photo={gift.image} size="full" className="aspect-square" />}>
              <View className="gap-3 pb-6">
                <Text variant="heading" role="heading">
                  {gift.name}
                </Text>
                <View className="flex-row items-center justify-between gap-3">
                  <PointsAmount points={gift.cost} isLarge />
                  <StockChip stock={gift.stock} />
                </View>
                {account?.role === 'staff' && (
                  <Notice icon={Info} message={t('common:errors.staff_not_eligible')} />
                )}
                {account?.role === 'member' && gift.stock > 0 && (
                  <View className="gap-3">
                    <AddressPicker choice={addressChoice} />
                    <WalletProgress balance={account.walletBalance} cost={gift.cost} />
                  </View>
                )}
                {gift.description !== '' && (
                  <Section title={t('detail.description')}>
                    <Text color="textMuted">{gift.description}</Text>
                  </Section>
                )}
              </View>
            </Hero>
          </ScrollView>
          <ScreenFooter>
            <RedeemButton
              key={giftId}
              gift={gift}
              account={account}
              addressChoice={addressChoice}
            />
          </ScreenFooter>
        </>
      )}
    </HeroScreen>
  );
}
