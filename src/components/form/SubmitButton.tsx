import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isTransientError } from '@/api/ApiError';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { useAnnouncement } from '../useAnnouncement';
import type { Form } from './useForm';

interface SubmitButtonProps<Values> extends Pick<ButtonProps, 'label' | 'variant' | 'isDisabled'> {
  form: Form<Values>;
}

/** Shows why a submission failed, and offers Retry when the same one may succeed. */
export function SubmitButton<Values>({
  form,
  label,
  ...buttonProps
}: SubmitButtonProps<Values>): ReactElement {
  const { t } = useTranslation();
  const errorMessage = form.submitError === null ? undefined : getErrorMessage(form.submitError);
  useAnnouncement(errorMessage);
  return (
    <>
      {errorMessage !== undefined && (
        <Notice tone="danger" icon={CircleAlert} message={errorMessage} />
      )}
      <Button
        {...buttonProps}
        label={isTransientError(form.submitError) ? t('actions.retry') : label}
        isLoading={form.isSubmitting}
        requiresConnection
        onPress={() => void form.submitForm()}
      />
    </>
  );
}
