import { type FormikProps, useFormik } from 'formik';
import { useState } from 'react';
import type { AnyObjectSchema } from 'yup';

export interface Form<Values> extends FormikProps<Values> {
  /** Why the last submission failed, or null. */
  submitError: unknown;
}

interface FormOptions<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** A rejection becomes `submitError`, and the values stay as they were typed. */
  onSubmit: (values: Values) => Promise<unknown>;
}

export function useForm<Values extends object>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values>): Form<Values> {
  const [submitError, setSubmitError] = useState<unknown>(null);
  const formik = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async values => {
      setSubmitError(null);
      await onSubmit(values).catch(setSubmitError);
    },
  });
  return { ...formik, submitError };
}

/** A field shows its error once it has been visited, or the form submitted. */
export function getFieldError<Values>(form: Form<Values>, name: string): string | undefined {
  const { touched, error } = form.getFieldMeta(name);
  return touched || form.submitCount > 0 ? error : undefined;
}
