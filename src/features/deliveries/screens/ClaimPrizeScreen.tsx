import type { StaticScreenProps } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import type { Schemas } from '@/api/types';
import { Coin } from '@/components/Coin';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/components/form/useForm';
import { GradientCard } from '@/components/GradientCard';
import { playHaptic } from '@/components/haptics';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenContent, ScreenFooter } from '@/components/layout/Screen';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { SuccessSheet } from '@/components/sheets/SuccessSheet';
import { Text } from '@/components/Text';
import { AddressPicker } from '@/features/addresses/components/AddressPicker';
import { useAddressChoice } from '@/features/addresses/hooks/useAddressChoice';
import { formatDateTime } from '@/i18n/format';
import { useClaimPrize } from '../api/hooks';

const schema = object();

export function ClaimPrizeScreen({
  route,
}: StaticScreenProps<{ prize: Schemas['Delivery'] }>): ReactElement {
  const { t } = useTranslation('deliveries');
  const { prize } = route.params;
  const closeScreen = useCloseScreen();
  const claimPrize = useClaimPrize(prize.id);
  const addressChoice = useAddressChoice();
  const form = useForm({
    initialValues: {},
    schema,
    onSubmit: async () => {
      if (!addressChoice.address) return addressChoice.addAddress();
      await claimPrize.mutateAsync(addressChoice.address.id);
      playHaptic('success');
    },
  });

  return (
    <Screen>
      <Header isModal title={t('claim.title')} />
      <ScreenContent>
        <GradientCard gradient="prize" className="items-center gap-1 px-5 py-7">
          <View className="mb-3">
            <Coin icon={Trophy} metal="gold" size={88} />
          </View>
          <Text variant="heading" color="onDark" role="heading" className="text-center">
            {prize.name}
          </Text>
          <Text color="onDarkMuted" className="text-center">
            {prize.sourceTitle}
          </Text>
        </GradientCard>
        <AddressPicker choice={addressChoice} />
        {prize.claimDeadline !== null && (
          <Text variant="caption" color="textMuted">
            {t('claim.terms', { date: formatDateTime(prize.claimDeadline) })}
          </Text>
        )}
      </ScreenContent>
      <ScreenFooter>
        <SubmitButton
          form={form}
          label={t('claim.submit')}
          isDisabled={!addressChoice.query.data}
        />
      </ScreenFooter>
      {claimPrize.isSuccess && (
        <SuccessSheet
          title={t('claim.successTitle')}
          message={t('claim.successMessage', { name: prize.name })}
          onClose={closeScreen}
        />
      )}
    </Screen>
  );
}
