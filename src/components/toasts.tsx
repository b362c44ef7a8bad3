import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';
import { getErrorMessage } from '@/api/ApiError';
import { MAX_FONT_SCALE, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';

// The library's defaults are custom worklets, which Reanimated runs only on iOS and Android.
const animation = { enter: FadeInUp, exit: FadeOutUp };

function showToast(kind: 'success' | 'info' | 'error', message: string): void {
  // The message is also the id, so that repeating an action does not stack identical toasts.
  toast[kind](message, { id: message });
  // A toast is a live region, which only Android supports.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
}

export function showSuccessToast(message: string): void {
  showToast('success', message);
}

export function showInfoToast(message: string): void {
  showToast('info', message);
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}

/** The default overlay is a modal container, which would confine VoiceOver to the toast. */
function IosOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <Toaster
      theme={isDark ? 'dark' : 'light'}
      animation={animation}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? IosOverlay : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
