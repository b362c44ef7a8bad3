import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorMessage, isTransientError } from '@/api/ApiError';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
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
  return (
    <>
      {form.submitError !== null && (
        <Notice tone="danger" icon={CircleAlert} message={getErrorMessage(form.submitError)} />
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
