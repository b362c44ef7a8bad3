import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { showSuccessToast } from '@/components/toasts';
import { useServices } from '@/services/services';
import {
  adjustmentSchema,
  type AdjustmentValues,
  DIRECTIONS,
  getDelta,
  initialValues,
} from '../adjustmentForm';
import { useAdjustWallet, useFindWallet } from '../api/staffHooks';
import { AdjustmentSheet } from '../components/AdjustmentSheet';

export function WalletAdjustmentScreen(): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const { crypto } = useServices();
  const findWallet = useFindWallet();
  const adjustWallet = useAdjustWallet();
  // Kept until the server confirms it, so that submitting again after a lost response is safe.
  const [id, setId] = useState(() => crypto.generateUuid());
  const [wallet, setWallet] = useState<Schemas['MemberWallet'] | null>(null);
  const form = useForm({ initialValues, schema: adjustmentSchema, onSubmit: reviewAdjustment });

  async function reviewAdjustment(values: AdjustmentValues): Promise<void> {
    adjustWallet.reset();
    try {
      const foundWallet = await findWallet.mutateAsync(values.handle);
      const balance = foundWallet.walletBalance;
      if (balance + getDelta(values) >= 0) setWallet(foundWallet);
      else form.setFieldError('amount', t('adjustment.exceedsBalance', { count: balance }));
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
      form.setFieldError('handle', t('adjustment.unknownHandle'));
    }
  }

  function applyAdjustment({ id: userId, handle }: Schemas['MemberSummary']): void {
    adjustWallet.mutate(
      { id, userId, delta: getDelta(form.values), reason: form.values.reason },
      {
        onSuccess: () => {
          showSuccessToast(t('adjustment.success', { handle }));
          setId(crypto.generateUuid());
          setWallet(null);
          form.resetForm();
        },
        onError: error => {
          if (hasErrorCode(error, 'adjustment_already_applied')) setId(crypto.generateUuid());
        },
      }
    );
  }

  return (
    <Screen>
      <Header title={t('adjustment.title')} isModal />
      <FormBody form={form} submitLabel={t('adjustment.review')}>
        <SegmentedControl
          values={DIRECTIONS}
          selectedValue={form.values.direction}
          getLabel={direction => t(`adjustment.directions.${direction}`)}
          onSelect={direction => void form.setFieldValue('direction', direction)}
        />
        <TextField
          form={form}
          name="handle"
          label={t('adjustment.handle')}
          placeholder={t('adjustment.handlePlaceholder')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <TextField
          form={form}
          name="amount"
          label={t('adjustment.amount')}
          keyboardType="number-pad"
        />
        <TextField
          form={form}
          name="reason"
          label={t('common:fields.reason')}
          characterLimit={limits.WalletAdjustmentInput.reason}
          multiline
        />
        <Notice icon={Info} message={t('adjustment.notice')} />
      </FormBody>
      {wallet && (
        <AdjustmentSheet
          wallet={wallet}
          delta={getDelta(form.values)}
          error={adjustWallet.error}
          isSubmitting={adjustWallet.isPending}
          onConfirm={() => applyAdjustment(wallet.member)}
          onClose={() => setWallet(null)}
        />
      )}
    </Screen>
  );
}
