import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { showErrorToast } from '@/components/toasts';
import { useSignOut } from '@/features/auth/api/hooks';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('account');
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <MenuRow icon={LogOut} label={t('signOut.action')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('signOut.title')}
          message={t('signOut.message')}
          action={{
            label: t('signOut.confirm'),
            variant: 'danger',
            onPress: () => void signOut().catch(showErrorToast),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
