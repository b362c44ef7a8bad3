import { setStringAsync } from 'expo-clipboard';
import { i18n } from '@/i18n/i18n';
import { showErrorToast, showSuccessToast } from './toasts';

export function copyText(text: string): void {
  setStringAsync(text).then(() => showSuccessToast(i18n.t('copied')), showErrorToast);
}
