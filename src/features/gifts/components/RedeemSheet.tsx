import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import type { Schemas } from '@/api/types';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/components/form/useForm';
import { BottomSheet, type SheetProps } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { useRedeemGift } from '../api/hooks';
import { PointsAmount } from './PointsAmount';
import { RedemptionSummary } from './RedemptionSummary';

const schema = object();

interface RedeemSheetProps extends SheetProps {
  redemptionId: string;
  gift: Schemas['Gift'];
  address: Schemas['Address'];
  balance: number;
  onRedeemed: (redemption: Schemas['Redemption']) => void;
}

export function RedeemSheet({
  redemptionId,
  gift,
  address,
  balance,
  onRedeemed,
  onClose,
}: RedeemSheetProps): ReactElement {
  const { t } = useTranslation('gifts');
  const redeemGift = useRedeemGift();
  // After a lost response the refetched balance already excludes the cost.
  const [initialBalance] = useState(balance);
  const form = useForm({
    initialValues: {},
    schema,
    onSubmit: () =>
      redeemGift
        .mutateAsync({ id: redemptionId, giftId: gift.id, addressId: address.id, cost: gift.cost })
        .then(onRedeemed),
  });

  return (
    <BottomSheet title={t('confirm.title')} onClose={onClose}>
      <RedemptionSummary gift={gift} cost={gift.cost} address={address}>
        {initialBalance >= gift.cost && (
          <View className="flex-row items-center gap-3 border-t border-border pt-3">
            <Text color="textMuted" className="flex-1">
              {t('confirm.balanceAfter')}
            </Text>
            <PointsAmount points={initialBalance - gift.cost} />
          </View>
        )}
      </RedemptionSummary>
      <Text variant="caption" color="textMuted" className="text-center">
        {t('confirm.terms')}
      </Text>
      <SubmitButton form={form} label={t('confirm.submit', { count: gift.cost })} />
    </BottomSheet>
  );
}
