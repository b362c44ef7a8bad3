import { useColorScheme } from 'react-native';
import { type Colors, darkColors, lightColors } from './colors';

/** For props that take a color value. Views use classes such as `bg-surface` instead. */
export function useTheme(): { colors: Colors; isDark: boolean } {
  const isDark = useColorScheme() === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}
