import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { type Metal, metals } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

interface DiscProps {
  diameter: number;
  colors: [string, string, ...string[]];
  children: ReactNode;
}

function Disc({ diameter, colors, children }: DiscProps): ReactElement {
  return (
    <LinearGradient
      colors={colors}
      start={{ x: 0.15, y: 0 }}
      end={{ x: 0.85, y: 1 }}
      style={{
        width: diameter,
        height: diameter,
        borderRadius: diameter / 2,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {children}
    </LinearGradient>
  );
}

interface CoinProps {
  icon: LucideIcon;
  /** Null draws the gray coin of something not yet earned. */
  metal: Metal | null;
  size: number;
}

export function Coin({ icon: Glyph, metal, size }: CoinProps): ReactElement {
  const { colors } = useTheme();
  const { highlight, base, shadow } = metal
    ? metals[metal]
    : { highlight: colors.border, base: colors.border, shadow: colors.border };

  return (
    <Disc diameter={size} colors={[highlight, base, shadow]}>
      <Disc diameter={size * 0.86} colors={[shadow, base, highlight]}>
        <Disc
          diameter={size * 0.74}
          colors={metal ? [shadow, colors.onPrimary] : [colors.surfaceMuted, colors.surfaceMuted]}
        >
          <Glyph aria-hidden size={size * 0.38} color={metal ? highlight : colors.textMuted} />
        </Disc>
      </Disc>
    </Disc>
  );
}
