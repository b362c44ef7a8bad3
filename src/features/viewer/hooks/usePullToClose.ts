import { useCallback } from 'react';
import type { ViewStyle } from 'react-native';
import { type AnimatedStyle, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GalleryProps } from 'react-native-zoom-toolkit';
import { useCloseScreen } from '@/components/layout/useCloseScreen';

const CLOSE_DISTANCE = 120;
/** In points per second. A flick closes the viewer before `CLOSE_DISTANCE`. */
const CLOSE_VELOCITY = 900;

type PullHandler = NonNullable<GalleryProps['onVerticalPull']>;

/** Closes the screen after a downward pull. `fadeStyle` fades the controls during the pull. */
export function usePullToClose(): {
  onVerticalPull: PullHandler;
  fadeStyle: AnimatedStyle<ViewStyle>;
} {
  const closeScreen = useCloseScreen();
  const pullDistance = useSharedValue(0);
  const isClosing = useSharedValue(false);

  const onVerticalPull = useCallback<PullHandler>(
    ({ translateY, velocityY, released }) => {
      'worklet';
      // The gallery keeps calling this on every frame while the photo returns to the center.
      if (isClosing.get()) return;
      pullDistance.set(Math.max(0, translateY));
      const isFlick = translateY > 0 && velocityY > CLOSE_VELOCITY;
      if (released && (translateY > CLOSE_DISTANCE || isFlick)) {
        isClosing.set(true);
        scheduleOnRN(closeScreen);
      }
    },
    [closeScreen, isClosing, pullDistance]
  );
  const fadeStyle = useAnimatedStyle<ViewStyle>(() => ({
    opacity: Math.max(0, 1 - pullDistance.get() / CLOSE_DISTANCE),
  }));

  return { onVerticalPull, fadeStyle };
}
