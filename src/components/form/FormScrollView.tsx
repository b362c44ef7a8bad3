import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Keeps the focused field above the keyboard and the footer that sits on it. */
const FOOTER_CLEARANCE = 110;

export function FormScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView bottomOffset={FOOTER_CLEARANCE} keyboardShouldPersistTaps="handled">
      <View className="gap-3.5 px-4 pb-6 pt-1">{children}</View>
    </KeyboardAwareScrollView>
  );
}
