import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  className?: string;
}

export function Chip({ label, tone = 'neutral', icon, className }: ChipProps): ReactElement {
  const { background, color } = tones[tone];
  return (
    <View
      className={clsx(
        'min-h-[26px] shrink flex-row items-center gap-1 rounded-field px-2.5',
        background,
        className
      )}
    >
      {icon && <Icon icon={icon} size={13} color={color} />}
      <Text variant="captionStrong" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
