import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  /** For a bar on a photo or gradient. */
  isOnDark?: boolean;
}

export function ProgressBar({ fraction, label, isOnDark }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={clsx(
        'h-1.5 overflow-hidden rounded-full',
        isOnDark ? 'bg-on-dark-fill' : 'bg-border'
      )}
    >
      <View
        className={clsx('h-full rounded-full', isOnDark ? 'bg-primary' : 'bg-progress')}
        style={{ width: `${percent}%` }}
      />
    </View>
  );
}
