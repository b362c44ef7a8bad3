import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useIsOnline } from '@/api/connectivity';
import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  secondary: { background: 'bg-surface-muted', color: 'text' },
  danger: { background: 'bg-danger-muted', color: 'danger' },
  text: { background: null, color: 'accent' },
  dangerText: { background: null, color: 'danger' },
} satisfies Record<string, { background: string | null; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variants;
  isCompact?: boolean;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Set on every button that writes: it is disabled while offline. */
  requiresConnection?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact,
  icon,
  isLoading = false,
  isDisabled,
  requiresConnection,
  className,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const isUnavailable = isDisabled || (requiresConnection && !isOnline);
  const { background, color }: { background: string | null; color: ColorName } = isUnavailable
    ? { background: variants[variant].background && 'bg-surface-muted', color: 'textMuted' }
    : variants[variant];

  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isUnavailable || isLoading}
      aria-busy={isLoading}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-card px-4 py-2',
        isCompact ? 'min-h-11' : 'min-h-[50px]',
        background,
        className
      )}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} size={18} color={color} />
      )}
      <Text
        variant={isCompact ? 'bodyStrong' : 'button'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
