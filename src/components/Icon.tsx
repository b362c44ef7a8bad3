import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  isFilled?: boolean;
  strokeWidth?: number;
}

export function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  isFilled,
  strokeWidth = 2,
}: IconProps): ReactElement {
  const colorValue = useTheme().colors[color];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colorValue}
      fill={isFilled ? colorValue : 'none'}
      strokeWidth={strokeWidth}
      style={{ flexShrink: 0 }}
    />
  );
}
