import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/form/ReasonSheet';
import type { SheetProps } from '@/components/sheets/BottomSheet';
import { showSuccessToast } from '@/components/toasts';
import { useCancelQuiz } from '../api/staffHooks';

export function CancelQuizSheet({
  quizId,
  onClose,
}: SheetProps & { quizId: string }): ReactElement {
  const { t } = useTranslation('quiz');
  const cancelQuiz = useCancelQuiz(quizId);
  return (
    <ReasonSheet
      title={t('cancel.title')}
      message={t('cancel.message')}
      submitLabel={t('cancel.confirm')}
      onSubmit={reason =>
        cancelQuiz.mutateAsync(reason).then(() => showSuccessToast(t('cancel.done')))
      }
      onClose={onClose}
    />
  );
}
