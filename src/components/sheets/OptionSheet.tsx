import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface OptionSheetProps<Value> extends SheetProps {
  title: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Chooses one of a few values, then closes. */
export function OptionSheet<Value extends string | number>({
  title,
  values,
  selectedValue,
  getLabel,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {values.map(value => (
          <Touchable
            key={value}
            role="radio"
            label={getLabel(value)}
            aria-checked={value === selectedValue}
            className="min-h-12 flex-row items-center gap-3 px-1"
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          >
            <Text variant={value === selectedValue ? 'bodyStrong' : 'body'} className="flex-1">
              {getLabel(value)}
            </Text>
            {value === selectedValue && <Icon icon={Check} color="accent" />}
          </Touchable>
        ))}
      </View>
    </BottomSheet>
  );
}
