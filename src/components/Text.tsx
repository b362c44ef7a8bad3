import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/theme/colors';
import { MAX_FONT_SCALE, type TextVariant, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'text',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Unlike View, Text does not map `aria-live` to its native view.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      {...props}
      style={[textVariants[variant], { color: colors[color] }, style]}
    />
  );
}
