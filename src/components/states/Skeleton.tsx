import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const pulse = {
  animationName: { to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** One gray shape. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }): ReactElement {
  return <View className={clsx('bg-border', className)} />;
}

/** Pulses the shapes inside it, and announces them as one loading indicator. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('states.loading')}
      style={useReducedMotion() ? undefined : pulse}
    >
      {children}
    </Animated.View>
  );
}

/** The shape of a row with an icon and two lines. */
export function RowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Skeleton className="size-11 rounded-field" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-3/4 rounded-full" />
        <Skeleton className="h-3 w-2/5 rounded-full" />
      </View>
    </View>
  );
}

/** The shape of a photo above two lines. `aspectClassName` is such as `aspect-square`. */
export function PhotoSkeleton({ aspectClassName }: { aspectClassName: string }): ReactElement {
  return (
    <View className="gap-2 pb-2">
      <Skeleton className={clsx('w-full rounded-photo', aspectClassName)} />
      <Skeleton className="h-3.5 w-3/4 rounded-full" />
      <Skeleton className="h-3 w-2/5 rounded-full" />
    </View>
  );
}
