import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme/useTheme';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** Group these in a `Card`. */
export function SwitchRow({
  label,
  description,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-3">
      <View className="flex-1">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <Switch
        // Switch does not map `aria-label` to its native view.
        accessibilityLabel={label}
        value={isOn}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ true: colors.progress, false: colors.textMuted }}
        thumbColor={colors.onDark}
      />
    </View>
  );
}
