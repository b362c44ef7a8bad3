import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/form/Field';
import { type Form, getFieldError } from '@/components/form/useForm';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';

interface NumberChoiceFieldProps<Values> {
  form: Form<Values>;
  /** The path of a number value. */
  name: string;
  label: string;
  choices: { value: number; label: string }[];
}

/** A row of equally wide radio buttons. */
export function NumberChoiceField<Values>({
  form,
  name,
  label,
  choices,
}: NumberChoiceFieldProps<Values>): ReactElement {
  const selectedValue = form.getFieldMeta<number>(name).value;
  const error = getFieldError(form, name);
  const idleClassName = clsx('bg-surface', error ? 'border-danger' : 'border-border');
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row gap-2">
        {choices.map(choice => {
          const isSelected = choice.value === selectedValue;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              label={choice.label}
              aria-checked={isSelected}
              onPress={() => void form.setFieldValue(name, choice.value)}
              className={clsx(
                'min-h-11 flex-1 items-center justify-center rounded-field border',
                isSelected ? 'border-primary bg-primary' : idleClassName
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'text'}
                className="text-center"
              >
                {choice.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
