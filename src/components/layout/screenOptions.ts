import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/**
 * Forms slide up like a modal but stay in the stack. A native modal would cover the bottom sheets,
 * which render at the root.
 */
export const modalOptions: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};
