import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { FormBody } from '@/components/form/FormBody';
import { PhoneField } from '@/components/form/PhoneField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { SuccessSheet } from '@/components/sheets/SuccessSheet';
import { useRegisterPush } from '@/features/notifications/api/hooks';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { useEntryForm } from '../hooks/useEntryForm';
import { EntryCode } from './EntryCode';

export function EntryForm({ contest }: { contest: Schemas['ContestDetail'] }): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const navigation = useNavigation();
  const registerPush = useRegisterPush();
  const { form, uploadProgress, entryCode } = useEntryForm(contest);
  const rejectReason = contest.ownEntry?.rejectReason;

  function openMyEntries(): void {
    // The member now awaits a review, so the permission request has an evident purpose.
    registerPush.mutate();
    navigation.dispatch(StackActions.popTo('MyEntries'));
  }

  return (
    <>
      <FormBody form={form} submitLabel={t('form.submit')} keepsDraft>
        {rejectReason ? <Notice tone="danger" message={rejectReason} /> : null}
        <PhotoField form={form} name="photoUri" uploadProgress={uploadProgress} />
        <TextField
          form={form}
          name="title"
          label={t('common:fields.title')}
          placeholder={t('form.titlePlaceholder')}
          characterLimit={limits.EntryInput.title}
        />
        <TextField
          form={form}
          name="fullName"
          label={t('form.fullName')}
          hint={t('form.privateHint')}
          autoComplete="name"
          autoCapitalize="words"
        />
        <PhoneField
          form={form}
          name="phone"
          label={t('common:fields.phone')}
          hint={t('form.privateHint')}
        />
        <TextField
          form={form}
          name="note"
          label={t('form.note')}
          placeholder={t('form.notePlaceholder')}
          characterLimit={limits.EntryInput.note}
          multiline
        />
      </FormBody>
      {entryCode !== null && (
        <SuccessSheet
          title={t('submitted.title')}
          message={t('submitted.message')}
          onClose={openMyEntries}
        >
          <EntryCode code={entryCode} isLarge />
        </SuccessSheet>
      )}
    </>
  );
}
