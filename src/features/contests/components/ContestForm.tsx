import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { CancellationButton } from '@/components/form/CancellationButton';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { showSuccessToast } from '@/components/toasts';
import { usePhotoSubmission } from '@/features/photos/api/hooks';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { useCancelContest, useSaveContest } from '../api/staffHooks';
import { contestSchema, getInitialContestValues } from '../contestFormValues';

function CancelContestButton({ contestId }: { contestId: string }): ReactElement {
  const { t } = useTranslation('contests');
  const { mutateAsync } = useCancelContest(contestId);
  return (
    <CancellationButton labels={t('cancel', { returnObjects: true })} onCancel={mutateAsync} />
  );
}

/** Creates a contest when `contest` is undefined. */
export function ContestForm({ contest }: { contest?: Schemas['ContestDetail'] }): ReactElement {
  const { t } = useTranslation(['contests', 'common']);
  const saveContest = useSaveContest(contest?.id);
  const { uploadProgress, saveWithPhoto } = usePhotoSubmission();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialContestValues(contest));
  const form = useForm({
    initialValues,
    schema: contestSchema,
    onSubmit: async ({ coverUri, startsAt, endsAt, ...fields }) => {
      const period = { startsAt: startsAt.toISOString(), endsAt: endsAt.toISOString() };
      await saveWithPhoto(coverUri, coverUrl =>
        saveContest.mutateAsync({ ...fields, ...period, coverUrl })
      );
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={contest ? t('common:actions.save') : t('form.publish')}>
      <PhotoField form={form} name="coverUri" uploadProgress={uploadProgress} />
      <TextField
        form={form}
        name="title"
        label={t('common:fields.title')}
        characterLimit={limits.ContestInput.title}
      />
      <TextField
        form={form}
        name="prizes"
        label={t('detail.prizes')}
        hint={t('form.prizesHint')}
        multiline
      />
      <TextField
        form={form}
        name="rulesMd"
        label={t('common:rules.title')}
        hint={t('common:rules.markdownHint')}
        multiline
      />
      <DateTimeField form={form} name="startsAt" label={t('form.startsAt')} />
      <DateTimeField form={form} name="endsAt" label={t('form.endsAt')} />
      {contest && <CancelContestButton contestId={contest.id} />}
    </FormBody>
  );
}
