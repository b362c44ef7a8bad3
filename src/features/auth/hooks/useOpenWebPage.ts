import { openBrowserAsync } from 'expo-web-browser';
import { showErrorToast } from '@/components/toasts';
import { getLanguage } from '@/i18n/i18n';
import { useServices } from '@/services/services';

/** Opens one of the server's pages, such as `/terms`, in the app's language. */
export function useOpenWebPage(): (path: string) => void {
  const { apiUrl } = useServices();
  return path =>
    void openBrowserAsync(`${apiUrl}${path}?lang=${getLanguage()}`).catch(showErrorToast);
}
