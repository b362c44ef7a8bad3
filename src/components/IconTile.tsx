import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { type Tone, tones } from './tones';

/** The square icon at the start of a list row. */
export function IconTile({
  icon,
  tone = 'neutral',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const { background, color } = tones[tone];
  return (
    <View className={clsx('size-11 items-center justify-center rounded-field', background)}>
      <Icon icon={icon} color={color} />
    </View>
  );
}
