import { useNavigation } from '@react-navigation/native';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/states/EmptyState';

export function SignInPrompt(): ReactElement {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={LogIn}
      title={t('prompt.title')}
      message={t('prompt.message')}
      action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
