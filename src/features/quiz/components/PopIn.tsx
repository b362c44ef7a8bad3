import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const popIn = {
  animationName: {
    from: { opacity: 0, transform: [{ scale: 0.4 }] },
    '65%': { opacity: 1, transform: [{ scale: 1.15 }] },
    to: { opacity: 1, transform: [{ scale: 1 }] },
  },
  animationDuration: 400,
};

/** Animates its content once, when it mounts. */
export function PopIn({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View style={useReducedMotion() ? undefined : popIn}>{children}</Animated.View>;
}
