import { type ReactElement, useState } from 'react';
import { Button } from '../Button';
import { useCloseScreen } from '../layout/useCloseScreen';
import { showSuccessToast } from '../toasts';
import { ReasonSheet } from './ReasonSheet';

interface CancellationButtonProps {
  /** The button, the sheet's title, message and submit button, and the success toast. */
  labels: Record<'action' | 'title' | 'message' | 'confirm' | 'done', string>;
  onCancel: (reason: string) => Promise<unknown>;
}

/** For a staff form: asks for a reason, cancels the event and closes the form. */
export function CancellationButton({ labels, onCancel }: CancellationButtonProps): ReactElement {
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  async function submitCancellation(reason: string): Promise<void> {
    await onCancel(reason);
    showSuccessToast(labels.done);
    closeScreen();
  }

  return (
    <>
      <Button
        variant="dangerText"
        label={labels.action}
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ReasonSheet
          title={labels.title}
          message={labels.message}
          submitLabel={labels.confirm}
          onSubmit={submitCancellation}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
