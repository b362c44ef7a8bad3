import { createStaticNavigation, DefaultTheme, type Theme } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTheme } from '@/theme/useTheme';
import { OverlayContext } from './RootLayout';
import { RootStack } from './RootStack';

const Navigation = createStaticNavigation(RootStack);

const linking = {
  enabled: true,
  prefixes: ['deskglow://'],
  config: { initialRouteName: 'Tabs' as const },
};

export function RootNavigator({ children }: { children: ReactNode }): ReactElement {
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
