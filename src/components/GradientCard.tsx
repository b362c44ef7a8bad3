import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { gradients } from '@/theme/colors';

/** Dark in both schemes, so its content uses the `onDark` colors. */
export function GradientCard({
  gradient,
  className,
  children,
  ...props
}: ViewProps & { gradient: 'wallet' | 'prize' }): ReactElement {
  return (
    <View className={clsx('overflow-hidden rounded-photo', className)} {...props}>
      <LinearGradient
        colors={gradients[gradient]}
        start={{ x: 0, y: 1 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
