import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';

/** The symbol that precedes an amount of points. */
export function PointsIcon({ size = 18 }: { size?: number }): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full bg-primary"
      style={{ width: size, height: size }}
    >
      <Icon icon={Zap} size={size * 0.58} color="onPrimary" isFilled />
    </View>
  );
}
