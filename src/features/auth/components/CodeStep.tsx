import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { object } from 'yup';
import { SubmitButton } from '@/components/form/SubmitButton';
import { useForm } from '@/components/form/useForm';
import { Text } from '@/components/Text';
import { useVerifyCode } from '../api/hooks';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInStep } from './SignInStep';

interface CodeStepProps {
  email: string;
  /** Called for Android's back button, which would otherwise close sign-in. */
  onBack: () => void;
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactElement {
  const { t } = useTranslation('auth');
  const verifyCode = useVerifyCode();
  const form = useForm({
    initialValues: { code: '' },
    schema: object(),
    onSubmit: ({ code }) => verifyCode.mutateAsync({ email, code }),
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack])
  );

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
