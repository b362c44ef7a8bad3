import type { ReactElement } from 'react';
import { Path, Rect, Svg } from 'react-native-svg';
import { useTheme } from '@/theme/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { primary, onPrimary } = useTheme().colors;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={16} fill={primary} />
      <Rect x={14} y={17} width={36} height={21} rx={4} fill={onPrimary} />
      <Path d="M34 20l-7 9h5l-2 6 7-9h-5z" fill={primary} />
      <Rect x={29} y={37} width={6} height={7} fill={onPrimary} />
      <Rect x={10} y={43} width={44} height={5} rx={2.5} fill={onPrimary} />
    </Svg>
  );
}
