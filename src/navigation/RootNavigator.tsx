import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/useTheme';
import { createLinkingOptions } from './linking';
import { OverlayContext } from './RootLayout';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
  const { reminders } = useServices();
  const linking = useMemo(() => createLinkingOptions(reminders), [reminders]);
  const { colors, isDark } = useTheme();
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, isDark]
  );

  return (
    <OverlayContext value={children}>
      <Navigation theme={theme} linking={linking} />
    </OverlayContext>
  );
}
