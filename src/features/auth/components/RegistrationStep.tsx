import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { boolean, object, string } from 'yup';
import { Button } from '@/components/Button';
import { CheckboxField } from '@/components/form/CheckboxField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { i18n } from '@/i18n/i18n';
import { useRegister } from '../api/hooks';
import { useOpenWebPage } from '../hooks/useOpenWebPage';
import { SignInStep } from './SignInStep';

const getHandleMessage = (): string => i18n.t('auth:registration.invalidHandle');

const schema = object({
  handle: string()
    .trim()
    .required(getHandleMessage)
    .matches(/^@?\w{3,20}$/, { message: getHandleMessage }),
  acceptedTerms: boolean().isTrue(() => i18n.t('auth:registration.termsRequired')),
});

export function RegistrationStep(): ReactElement {
  const { t } = useTranslation('auth');
  const register = useRegister();
  const openWebPage = useOpenWebPage();
  const form = useForm({
    initialValues: { handle: '', acceptedTerms: false },
    schema,
    onSubmit: ({ handle }) => register.mutateAsync(handle),
  });

  return (
    <SignInStep title={t('registration.title')} message={t('registration.message')}>
      <TextField
        form={form}
        name="handle"
        label={t('registration.handle')}
        hint={t('registration.handleHint')}
        placeholder="@linh_ng"
        autoComplete="username-new"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <CheckboxField form={form} name="acceptedTerms" label={t('registration.acceptTerms')} />
      <SubmitButton form={form} label={t('registration.submit')} />
      <View className="flex-row flex-wrap justify-center">
        <Button variant="text" isCompact label={t('terms')} onPress={() => openWebPage('/terms')} />
        <Button
          variant="text"
          isCompact
          label={t('privacy')}
          onPress={() => openWebPage('/privacy')}
        />
      </View>
    </SignInStep>
  );
}
