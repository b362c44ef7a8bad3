import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const backgrounds = { plain: null, filled: 'bg-surface-muted', overlay: 'bg-overlay' };

export type IconButtonVariant = keyof typeof backgrounds;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `overlay` is for a button on a photo. */
  variant?: IconButtonVariant;
  /** Drawn over the icon, such as an unread count. */
  children?: ReactNode;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  children,
}: IconButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} className="size-11 items-center justify-center">
      <View
        className={clsx('size-10 items-center justify-center rounded-full', backgrounds[variant])}
      >
        <Icon
          icon={icon}
          size={variant === 'plain' ? 22 : 20}
          color={variant === 'overlay' ? 'onDark' : 'text'}
        />
      </View>
      {children}
    </Touchable>
  );
}
