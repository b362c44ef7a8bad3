import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenFooter } from '../layout/Screen';
import { DiscardPrompt } from './DiscardPrompt';
import { FieldError } from './Field';
import { FormScrollView } from './FormScrollView';
import { SubmitButton } from './SubmitButton';
import type { Form } from './useForm';

interface FormBodyProps<Values> {
  form: Form<Values>;
  submitLabel: string;
  /** The screen stores the edits itself, and decides whether closing it needs a prompt. */
  keepsDraft?: boolean;
  children: ReactNode;
}

/** Everything below the header of a form screen: fields, fixed footer and discard prompt. */
export function FormBody<Values>({
  form,
  submitLabel,
  keepsDraft,
  children,
}: FormBodyProps<Values>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <>
      <FormScrollView>{children}</FormScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <ScreenFooter>
          {/* The invalid field may be scrolled out of view. */}
          {form.submitCount > 0 && !form.isValid && (
            <FieldError message={t('validation.summary')} />
          )}
          <SubmitButton form={form} label={submitLabel} />
        </ScreenFooter>
      </KeyboardStickyView>
      <DiscardPrompt hasUnsavedEdits={!keepsDraft && form.dirty && !form.isSubmitting} />
    </>
  );
}
