import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../Button';
import { Text } from '../Text';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  /** For a destructive action, names what will be lost. */
  message: string;
  action: ButtonProps;
}

export function ConfirmSheet({ title, message, action, onClose }: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textMuted" className="mb-1 text-center">
        {message}
      </Text>
      <Button {...action} />
      <Button variant="secondary" label={t('actions.notNow')} onPress={onClose} />
    </BottomSheet>
  );
}
