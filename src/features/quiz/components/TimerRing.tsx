import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useServerTime } from '@/api/serverClock';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

const SIZE = 100;
const STROKE_WIDTH = 8;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const FRAME_INTERVAL_MS = 50;

interface TimerRingProps {
  startsAt: string;
  endsAt: string;
  color: ColorName;
  children: ReactNode;
}

/** Empties between `startsAt` and `endsAt` on the server's clock. */
export function TimerRing({ startsAt, endsAt, color, children }: TimerRingProps): ReactElement {
  const { colors } = useTheme();
  const nowMs = useServerTime(FRAME_INTERVAL_MS);
  const startMs = Date.parse(startsAt);
  const elapsedFraction = Math.min(
    Math.max((nowMs - startMs) / (Date.parse(endsAt) - startMs), 0),
    1
  );
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View className="items-center justify-center self-center" style={{ width: SIZE, height: SIZE }}>
      <View className="absolute -rotate-90">
        <Svg width={SIZE} height={SIZE}>
          <Circle {...circle} stroke={colors.surfaceMuted} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * elapsedFraction}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}
