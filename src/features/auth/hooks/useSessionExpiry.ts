import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showInfoToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import { useSessionStore } from '@/store/session';

/** Opens sign-in over the current screen when the server ends the session. */
export function useSessionExpiry(): void {
  const navigation = useNavigation();
  const hasExpired = useSessionStore(state => state.hasExpired);

  useEffect(() => {
    if (!hasExpired) return;
    showInfoToast(i18n.t('errors.unauthorized'));
    navigation.navigate('SignIn');
  }, [hasExpired, navigation]);
}
