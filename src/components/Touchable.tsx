import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

interface TouchableProps extends PressableProps {
  /** What a screen reader announces. */
  label: string;
}

/** The base of everything that can be tapped: a role, a label and press feedback. */
export function Touchable({
  label,
  role = 'button',
  className,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={clsx('active:opacity-70', className)}
      {...props}
    />
  );
}
