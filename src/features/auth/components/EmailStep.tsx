import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { i18n } from '@/i18n/i18n';
import { useRequestCode } from '../api/hooks';
import { SignInStep } from './SignInStep';

const getInvalidMessage = (): string => i18n.t('auth:email.invalid');

const schema = object({
  email: string()
    .trim()
    .required(getInvalidMessage)
    .matches(/^\S+@\S+\.\S+$/, { message: getInvalidMessage }),
});

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const requestCode = useRequestCode();
  const form = useForm({
    initialValues: { email: initialEmail },
    schema,
    onSubmit: async values => {
      const email = values.email.trim().toLowerCase();
      await requestCode.mutateAsync(email);
      onCodeSent(email);
    },
  });

  return (
    <SignInStep title={t('email.title')} message={t('email.message')}>
      <TextField
        form={form}
        name="email"
        label={t('email.label')}
        placeholder={t('email.placeholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void form.submitForm()}
      />
      <SubmitButton form={form} label={t('email.submit')} />
    </SignInStep>
  );
}
