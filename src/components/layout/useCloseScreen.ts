import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back after a request, unless the member has already left this screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);
}
