import { openBrowserAsync } from 'expo-web-browser';
import { showErrorToast } from '@/components/toasts';

export function openPost({ permalink }: { permalink: string }): void {
  openBrowserAsync(permalink).catch(showErrorToast);
}
