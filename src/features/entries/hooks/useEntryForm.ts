import { useEffect, useState } from 'react';
import { object } from 'yup';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { formatPhone } from '@/components/form/formatPhone';
import { type Form, useForm } from '@/components/form/useForm';
import {
  createOptionalTextSchema,
  createPhoneSchema,
  createRequiredTextSchema,
} from '@/components/form/validators';
import { usePhotoSubmission } from '@/features/photos/api/hooks';
import { createPhotoSchema } from '@/features/photos/createPhotoSchema';
import { useAccountValue } from '@/store/accountValues';
import { useSubmitEntry } from '../api/hooks';

interface Contact {
  fullName: string;
  phone: string;
}

interface EntryValues extends Contact {
  photoUri: string;
  title: string;
  note: string;
}

const schema = object({
  photoUri: createPhotoSchema(),
  title: createRequiredTextSchema(limits.EntryInput.title),
  fullName: createRequiredTextSchema(limits.EntryInput.fullName),
  phone: createPhoneSchema(),
  note: createOptionalTextSchema(limits.EntryInput.note),
});

function getInitialValues(
  rejectedEntry: Schemas['OwnEntry'] | null,
  lastContact: Contact | undefined
): EntryValues {
  if (!rejectedEntry)
    return { photoUri: '', title: '', fullName: '', phone: '', note: '', ...lastContact };
  const { photo, title, fullName, phone, note } = rejectedEntry;
  return { photoUri: photo.url, title, fullName, phone: formatPhone(phone), note };
}

interface EntryFormState {
  form: Form<EntryValues>;
  uploadProgress: number | null;
  /** Set once the entry is submitted. */
  entryCode: string | null;
}

/** Stores each edit as a draft, which survives closing the form and the end of the process. */
export function useEntryForm(contest: Schemas['ContestDetail']): EntryFormState {
  const [draft, setDraft] = useAccountValue<EntryValues>(`entryDraft:${contest.id}`);
  const [lastContact, setLastContact] = useAccountValue<Contact>('lastEntryContact');
  const [initialValues] = useState(() => draft ?? getInitialValues(contest.ownEntry, lastContact));
  const [entryCode, setEntryCode] = useState<string | null>(null);
  const submitEntry = useSubmitEntry(contest.id);
  const { uploadProgress, saveWithPhoto } = usePhotoSubmission();

  const form = useForm({
    initialValues,
    schema,
    onSubmit: async ({ photoUri, ...fields }) => {
      const { code } = await saveWithPhoto(photoUri, photoUrl =>
        submitEntry.mutateAsync({ ...fields, photoUrl })
      );
      setLastContact({ fullName: fields.fullName, phone: fields.phone });
      setDraft(undefined);
      setEntryCode(code);
    },
  });

  useEffect(() => {
    if (form.values !== initialValues) setDraft(form.values);
  }, [form.values, initialValues, setDraft]);

  return { form, uploadProgress, entryCode };
}
