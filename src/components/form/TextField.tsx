import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MAX_FONT_SCALE, textVariants } from '@/theme/typography';
import { useTheme } from '@/theme/useTheme';
import { Field, type FieldProps } from './Field';
import { type Form, getFieldError } from './useForm';
import { countCharacters } from './validators';

const styles = StyleSheet.create({
  // No line height: iOS misplaces the text of a single-line input that has one.
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: 10,

    fontFamily: textVariants.body.fontFamily,
    fontSize: 15,
  },
  multiline: { minHeight: 96, paddingVertical: 12, textAlignVertical: 'top' },
});

export interface TextFieldProps<Values>
  extends Omit<FieldProps, 'error'>, Omit<TextInputProps, 'value' | 'maxLength'> {
  form: Form<Values>;
  /** A Formik field path, such as `title` or `questions.0.text`. */
  name: string;
  /** Shows a counter. Longer text is flagged, never cut, so that a paste loses nothing. */
  characterLimit?: number;
}

/** Stores text exactly as it is emitted: Telex keyboards rewrite earlier characters. */
export function TextField<Values>({
  form,
  name,
  label,
  hint,
  characterLimit,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value } = form.getFieldMeta<string>(name);
  const error = getFieldError(form, name);
  const enclosingSheet = useBottomSheetInternal(true);
  const idleBorderColor = isFocused ? colors.text : colors.border;

  return (
    <Field
      label={label}
      hint={characterLimit ? `${countCharacters(value)}/${characterLimit}` : hint}
      error={error}
    >
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => void form.setFieldValue(name, text)}
        onFocus={({ nativeEvent: { target } }) => {
          setIsFocused(true);
          // A sheet rises above the keyboard only for an input that it has been told about.
          enclosingSheet?.animatedKeyboardState.set(state => ({ ...state, target }));
        }}
        onBlur={() => {
          setIsFocused(false);
          // An empty field is reported on submit, not for merely passing through it.
          if (value) void form.setFieldTouched(name);
        }}
        {...(!inputProps.multiline && {
          returnKeyType: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: () => KeyboardController.setFocusTo('next'),
        })}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.progress}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : idleBorderColor,
          },
        ]}
      />
    </Field>
  );
}
