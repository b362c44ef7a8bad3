import { clsx } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Field } from '@/components/form/Field';
import { type Form, getFieldError } from '@/components/form/useForm';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface PickerFieldProps<Values> {
  form: Form<Values>;
  /** The path of a string. */
  name: string;
  label: string;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField<Values>({
  form,
  name,
  label,
  placeholder,
  onPress,
}: PickerFieldProps<Values>): ReactElement {
  const { value } = form.getFieldMeta<string>(name);
  const error = getFieldError(form, name);
  return (
    <Field label={label} error={error}>
      <Touchable
        label={label}
        aria-valuetext={value || placeholder}
        onPress={onPress}
        className={clsx(
          'min-h-12 flex-row items-center gap-2.5 rounded-field border bg-surface px-3.5 py-2',
          error ? 'border-danger' : 'border-border'
        )}
      >
        <Text color={value ? 'text' : 'textMuted'} className="flex-1" style={{ fontSize: 15 }}>
          {value || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}
