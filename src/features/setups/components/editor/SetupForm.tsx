import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '@/api/ApiError';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { showSuccessToast } from '@/components/toasts';
import { useAccountValue } from '@/store/accountValues';
import { useDeleteSetup, useSaveSetup } from '../../api/hooks';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import {
  type GearChange,
  getInitialSetupValues,
  type SetupFormValues,
  setupSchema,
} from '../../setupFormValues';
import { DeleteSetupButton } from './DeleteSetupButton';
import { GearField } from './GearField';
import { PhotosField } from './PhotosField';
import { SetupLimitNotice } from './SetupLimitNotice';

interface SetupFormProps {
  /** Undefined for a new setup. */
  setup?: Schemas['SetupDetail'];
  gearChange: GearChange | undefined;
}

export function SetupForm({ setup, gearChange }: SetupFormProps): ReactElement {
  const { t } = useTranslation(['setups', 'common']);
  const navigation = useNavigation();
  const uploads = usePhotoUploads();
  const saveSetup = useSaveSetup(setup?.id);
  const deleteSetup = useDeleteSetup();
  // The draft restores the editor after Android ends the process, as it may behind the camera.
  const [draft, setDraft] = useAccountValue<SetupFormValues>(`setupDraft:${setup?.id ?? 'new'}`);
  const [restoredDraft] = useState(draft);
  const [initialValues] = useState(() => restoredDraft ?? getInitialSetupValues(setup));

  async function submitSetup({ photos, ...fields }: SetupFormValues): Promise<void> {
    const photoUrls = await Promise.all(photos.map(uploads.ensureUploaded));
    await saveSetup.mutateAsync({ ...fields, photoUrls }).catch((error: unknown) => {
      // An upload has expired, so the next attempt repeats them.
      if (hasErrorCode(error, 'invalid_photo')) photos.forEach(uploads.discardUpload);
      throw error;
    });
    setDraft(undefined);
    showSuccessToast(t('editor.saved'));
  }

  // An effect, because a discard prompt blocks navigation until it has rendered the saved state.
  const isNew = !setup;
  useEffect(() => {
    const setupId = saveSetup.data;
    if (!setupId || !navigation.isFocused()) return;
    navigation.dispatch(
      isNew ? StackActions.replace('SetupDetail', { setupId }) : StackActions.pop()
    );
  }, [saveSetup.data, isNew, navigation]);

  function leaveDeletedSetup(): void {
    setDraft(undefined);
    showSuccessToast(t('editor.deleted'));
    // The screen below the editor shows the deleted setup.
    if (navigation.isFocused()) navigation.dispatch(StackActions.pop(2));
  }

  const form = useForm({ initialValues, schema: setupSchema, onSubmit: submitSetup });
  const isDeleting = deleteSetup.isPending || deleteSetup.isSuccess;
  // Not `form.isSubmitting`: closing the editor cancels the queued uploads, and the save with them.
  const isSaving = saveSetup.isPending || saveSetup.isSuccess;
  const hasEdits = form.dirty || restoredDraft !== undefined;

  useEffect(() => setDraft(hasEdits ? form.values : undefined), [hasEdits, form.values, setDraft]);

  return (
    <FormBody form={form} submitLabel={t('common:actions.save')} keepsDraft>
      {isNew && !form.isSubmitting && !saveSetup.isSuccess && <SetupLimitNotice />}
      {/* A save can wait for uploads, and would not include an edit made in that time. */}
      <View pointerEvents={form.isSubmitting ? 'none' : 'auto'} className="gap-4">
        <TextField
          form={form}
          name="title"
          label={t('common:fields.title')}
          placeholder={t('editor.titlePlaceholder')}
          characterLimit={limits.SetupInput.title}
          editable={!form.isSubmitting}
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
        />
        <PhotosField form={form} uploads={uploads} />
        <GearField form={form} gearChange={gearChange} />
        {setup && (
          <DeleteSetupButton
            title={setup.title}
            isDeleting={isDeleting}
            onConfirm={() => deleteSetup.mutate(setup.id, { onSuccess: leaveDeletedSetup })}
          />
        )}
      </View>
      <DiscardPrompt
        hasUnsavedEdits={hasEdits && !isSaving && !isDeleting}
        onDiscard={() => setDraft(undefined)}
      />
    </FormBody>
  );
}
