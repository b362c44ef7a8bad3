import { clsx } from 'clsx';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useServices } from '@/services/services';
import { Icon } from '../Icon';
import { Field } from './Field';
import { type Form, getFieldError } from './useForm';

interface DateTimeFieldProps<Values> {
  form: Form<Values>;
  /** The path of a `Date` value. */
  name: string;
  label: string;
}

export function DateTimeField<Values>({
  form,
  name,
  label,
}: DateTimeFieldProps<Values>): ReactElement {
  const { DateTimeInput } = useServices();
  const error = getFieldError(form, name);
  return (
    <Field label={label} error={error}>
      <View
        className={clsx(
          'min-h-12 flex-row items-center gap-2.5 rounded-field border bg-surface px-3.5',
          error ? 'border-danger' : 'border-border'
        )}
      >
        <Icon icon={Calendar} size={18} color="textMuted" />
        <DateTimeInput
          label={label}
          value={form.getFieldMeta<Date>(name).value}
          onChange={date => void form.setFieldValue(name, date)}
        />
      </View>
    </Field>
  );
}
