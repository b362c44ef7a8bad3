import type { ReactElement } from 'react';
import { formatPhone } from './formatPhone';
import { TextField, type TextFieldProps } from './TextField';

export function PhoneField<Values>(props: TextFieldProps<Values>): ReactElement {
  return (
    <TextField
      {...props}
      inputMode="tel"
      autoComplete="tel"
      placeholder="0912 345 678"
      onChangeText={text => void props.form.setFieldValue(props.name, formatPhone(text))}
    />
  );
}
