import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../states/usePullToRefresh';
import { OfflineBanner } from './OfflineBanner';

/** The root of a screen: background, top safe area and offline banner. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: useSafeAreaInsets().top }}>
      <OfflineBanner />
      {children}
    </View>
  );
}

/** Scrolling content with gutters and pull to refresh, for a screen that is not a list. */
export function ScreenContent({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      refreshControl={usePullToRefresh()}
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    >
      <View className="gap-3 px-4 pt-1">{children}</View>
    </ScrollView>
  );
}

/** The fixed bar that holds a screen's main action. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  return (
    <View
      className="gap-2 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: useSafeAreaInsets().bottom + 12 }}
    >
      {children}
    </View>
  );
}
