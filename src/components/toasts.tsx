import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { toast, Toaster } from 'sonner-native';
import { getErrorMessage } from '@/api/ApiError';
import { textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';

// The message is also the id, so that repeating an action does not stack identical toasts.

export function showSuccessToast(message: string): void {
  toast.success(message, { id: message });
}

export function showInfoToast(message: string): void {
  toast.info(message, { id: message });
}

export function showErrorToast(error: unknown): void {
  const message = getErrorMessage(error);
  toast.error(message, { id: message });
}

export function ToastHost(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      icons={{
        success: <Icon icon={CircleCheck} color="success" />,
        info: <Icon icon={Info} />,
        error: <Icon icon={CircleAlert} color="danger" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          borderWidth: 1,
          borderRadius: 12,
        },
        titleStyle: { ...textVariants.bodyStrong, fontWeight: 'normal', color: colors.text },
      }}
    />
  );
}
