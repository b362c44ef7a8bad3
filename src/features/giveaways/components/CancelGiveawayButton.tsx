import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { showSuccessToast } from '@/components/toasts';
import { useCancelGiveaway } from '../api/staffHooks';

export function CancelGiveawayButton({ giveawayId }: { giveawayId: string }): ReactElement {
  const { t } = useTranslation('giveaways');
  const cancelGiveaway = useCancelGiveaway(giveawayId);
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  async function submitCancellation(reason: string): Promise<void> {
    await cancelGiveaway.mutateAsync(reason);
    showSuccessToast(t('cancel.done'));
    closeScreen();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={t('cancel.action')}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          title={t('cancel.title')}
          message={t('cancel.message')}
          submitLabel={t('cancel.confirm')}
          onSubmit={submitCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
