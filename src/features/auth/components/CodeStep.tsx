import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { object } from 'yup';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/components/form/useForm';
import { Text } from '@/components/Text';
import { useVerifyCode } from '../api/hooks';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInStep } from './SignInStep';

export function CodeStep({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('auth');
  const verifyCode = useVerifyCode();
  const form = useForm({
    initialValues: { code: '' },
    schema: object(),
    onSubmit: ({ code }) => verifyCode.mutateAsync({ email, code }),
  });

  async function changeCode(code: string): Promise<void> {
    if (code === form.values.code || form.isSubmitting) return;
    await form.setFieldValue('code', code);
    if (code.length === CODE_LENGTH) await form.submitForm();
  }

  return (
    <SignInStep
      title={t('code.title')}
      message={
        <Trans
          t={t}
          i18nKey="code.message"
          components={{ email: <Text variant="bodyStrong">{email}</Text> }}
        />
      }
    >
      <CodeInput value={form.values.code} onChange={code => void changeCode(code)} />
      <SubmitButton
        form={form}
        label={t('signIn')}
        isDisabled={form.values.code.length < CODE_LENGTH}
      />
      <ResendCodeButton email={email} />
    </SignInStep>
  );
}
