import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  value?: string;
  isDestructive?: boolean;
}

/** Group these in a `Card`. */
export function MenuRow({
  icon,
  label,
  onPress,
  value,
  isDestructive,
}: MenuRowProps): ReactElement {
  const color = isDestructive ? 'danger' : 'text';
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 px-3.5 py-2"
    >
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" color={color} className="flex-1">
        {label}
      </Text>
      {value !== undefined && <Text color="textMuted">{value}</Text>}
      <Icon icon={ChevronRight} size={18} color="textMuted" />
    </Touchable>
  );
}
