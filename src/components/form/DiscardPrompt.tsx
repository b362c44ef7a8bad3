import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardPromptProps {
  hasUnsavedEdits: boolean;
  onDiscard?: () => void;
}

/** Asks before the screen closes with unsaved edits, by button, gesture or Android back. */
export function DiscardPrompt({
  hasUnsavedEdits,
  onDiscard,
}: DiscardPromptProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedEdits, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      action={{
        label: t('discard.confirm'),
        variant: 'danger',
        onPress: () => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        },
      }}
      onClose={() => setBlockedAction(null)}
    />
  );
}
