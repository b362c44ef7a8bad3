import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { type Tone, tones } from './tones';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Notice({ message, tone = 'neutral', icon }: NoticeProps): ReactElement {
  const { background, color } = tones[tone];
  return (
    <View
      aria-live="polite"
      className={clsx('flex-row items-center gap-2.5 rounded-inner px-3 py-2.5', background)}
    >
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text className="flex-1">{message}</Text>
    </View>
  );
}
