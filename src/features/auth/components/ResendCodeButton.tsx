import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getServerTime, useServerTime } from '@/api/serverClock';
import { Button } from '@/components/Button';
import { showErrorToast, showSuccessToast } from '@/components/toasts';
import { useRequestCode } from '../api/hooks';

const RESEND_DELAY_SECONDS = 45;

export function ResendCodeButton({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const [sentAtMs, setSentAtMs] = useState(getServerTime);
  const elapsedSeconds = Math.max(0, Math.round((useServerTime(1000) - sentAtMs) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  function resendCode(): void {
    requestCode.mutate(email, {
      onError: showErrorToast,
      onSuccess: () => {
        setSentAtMs(getServerTime());
        showSuccessToast(t('code.resent'));
      },
    });
  }

  return (
    <Button
      variant="text"
      isCompact
      label={
        remainingSeconds > 0
          ? t('code.resendIn', { seconds: String(remainingSeconds).padStart(2, '0') })
          : t('code.resend')
      }
      isDisabled={remainingSeconds > 0}
      isLoading={requestCode.isPending}
      requiresConnection
      onPress={resendCode}
    />
  );
}
