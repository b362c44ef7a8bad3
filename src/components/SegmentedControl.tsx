import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row border-b border-border">
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            label={getLabel(value)}
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            className="min-h-12 flex-1 items-center justify-center px-1"
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'text' : 'textMuted'}
              className="text-center"
            >
              {getLabel(value)}
            </Text>
            <View className={clsx('absolute bottom-0 h-0.5 w-3/5', isSelected && 'bg-text')} />
          </Touchable>
        );
      })}
    </View>
  );
}
