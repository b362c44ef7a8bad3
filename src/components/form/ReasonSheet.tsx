import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import type { ButtonProps } from '../Button';
import { BottomSheet, type SheetProps } from '../sheets/BottomSheet';
import { Text } from '../Text';
import { SubmitButton } from './SubmitButton';
import { TextField } from './TextField';
import { useForm } from './useForm';
import { createRequiredTextSchema } from './validators';

const schema = object({ reason: createRequiredTextSchema(limits.ReasonInput.reason) });

interface ReasonSheetProps extends SheetProps {
  title: string;
  /** Says what happens, and who reads the reason. */
  message: string;
  submitLabel: string;
  submitVariant?: ButtonProps['variant'];
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
}

function ReasonForm({
  message,
  submitLabel,
  submitVariant = 'danger',
  onSubmit,
  onClose,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { reason: '' },
    schema,
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  return (
    <>
      <Text color="textMuted" className="text-center">
        {message}
      </Text>
      <TextField
        form={form}
        name="reason"
        label={t('fields.reason')}
        characterLimit={limits.ReasonInput.reason}
        multiline
      />
      <SubmitButton form={form} label={submitLabel} variant={submitVariant} />
    </>
  );
}

/** The form state lives inside the sheet: through its portal, a keystroke would arrive late. */
export function ReasonSheet(props: ReasonSheetProps): ReactElement {
  return (
    <BottomSheet title={props.title} onClose={props.onClose}>
      <ReasonForm {...props} />
    </BottomSheet>
  );
}
