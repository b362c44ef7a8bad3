import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object, string } from 'yup';
import { Card } from '@/components/Card';
import { FormScrollView } from '@/components/form/FormScrollView';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { Header } from '@/components/layout/Header';
import { Screen, ScreenFooter } from '@/components/layout/Screen';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { useClearLocalAccount } from '@/features/auth/api/hooks';
import { useDeleteAccount } from '../api/hooks';
import { DeletionLosses } from '../components/DeletionLosses';
import { ExportDataRow } from '../components/ExportDataRow';
import { matchesConfirmation } from '../matchesConfirmation';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const deleteAccount = useDeleteAccount();
  const clearLocalAccount = useClearLocalAccount();
  const word = t('deletion.word');

  const form = useForm({
    initialValues: { confirmation: '' },
    schema: object({
      confirmation: string().test('matches', t('deletion.mismatch', { word }), (text = '') =>
        matchesConfirmation(text, word)
      ),
    }),
    onSubmit: async () => {
      await deleteAccount.mutateAsync();
      navigation.navigate('Tabs', { screen: 'Me' }, { pop: true });
      await clearLocalAccount();
      showSuccessToast(t('deletion.success'));
    },
  });

  return (
    <Screen>
      <Header isModal title={t('deletion.title')} />
      <FormScrollView>
        <Text color="textMuted">{t('deletion.warning')}</Text>
        <DeletionLosses />
        <Card>
          <ExportDataRow />
        </Card>
        <TextField
          form={form}
          name="confirmation"
          label={t('deletion.prompt', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => Keyboard.dismiss()}
        />
        <Text variant="caption" color="textMuted">
          {t('deletion.retention')}
        </Text>
      </FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          <SubmitButton
            form={form}
            label={t('deletion.submit')}
            variant="danger"
            isDisabled={!matchesConfirmation(form.values.confirmation, word)}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}
