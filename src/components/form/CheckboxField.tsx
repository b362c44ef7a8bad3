import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { FieldError } from './Field';
import { type Form, getFieldError } from './useForm';

interface CheckboxFieldProps<Values> {
  form: Form<Values>;
  name: string;
  label: string;
}

export function CheckboxField<Values>({
  form,
  name,
  label,
}: CheckboxFieldProps<Values>): ReactElement {
  const isChecked = form.getFieldMeta<boolean>(name).value;
  return (
    <View>
      <Touchable
        role="checkbox"
        label={label}
        aria-checked={isChecked}
        onPress={() => void form.setFieldValue(name, !isChecked)}
        className="min-h-11 flex-row items-center gap-3"
      >
        <View
          className={clsx(
            'size-6 items-center justify-center rounded-inner',
            isChecked ? 'bg-primary' : 'border-2 border-text-muted'
          )}
        >
          {isChecked && <Icon icon={Check} size={16} color="onPrimary" strokeWidth={3} />}
        </View>
        <Text className="flex-1">{label}</Text>
      </Touchable>
      <FieldError message={getFieldError(form, name)} />
    </View>
  );
}
