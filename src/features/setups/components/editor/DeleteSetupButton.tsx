import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';

interface DeleteSetupButtonProps {
  title: string;
  isDeleting: boolean;
  onConfirm: () => void;
}

export function DeleteSetupButton({
  title,
  isDeleting,
  onConfirm,
}: DeleteSetupButtonProps): ReactElement {
  const { t } = useTranslation('setups');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={t('editor.delete')}
        isLoading={isDeleting}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('editor.deleteTitle')}
          message={t('editor.deleteMessage', { title })}
          action={{
            label: t('editor.deleteConfirm'),
            variant: 'danger',
            requiresConnection: true,
            onPress: () => {
              setIsConfirming(false);
              onConfirm();
            },
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
