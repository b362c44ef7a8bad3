import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** Also for a `Touchable` that looks like a card. */
export const CARD_CLASS_NAME = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={clsx(CARD_CLASS_NAME, className)} {...props} />;
}
