import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { DateTimeField } from '@/components/form/DateTimeField';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { Notice } from '@/components/Notice';
import { showSuccessToast } from '@/components/toasts';
import { usePhotoSubmission } from '@/features/photos/api/hooks';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { formatDateTime } from '@/i18n/format';
import { useSaveGiveaway } from '../api/staffHooks';
import { getGiveawaySchema, getInitialGiveawayValues } from '../giveawayFormValues';
import { CancelGiveawayButton } from './CancelGiveawayButton';

/** Creates a giveaway when `giveaway` is undefined. */
export function GiveawayForm({ giveaway }: { giveaway?: Schemas['GiveawayDetail'] }): ReactElement {
  const { t } = useTranslation(['giveaways', 'common']);
  const saveGiveaway = useSaveGiveaway(giveaway?.id);
  const { uploadProgress, saveWithPhoto } = usePhotoSubmission();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialGiveawayValues(giveaway));
  // The first ticket can arrive while the form is open, so these override the typed values.
  const fixedTerms = giveaway?.ticketCount
    ? { prize: giveaway.prize, endsAt: giveaway.endsAt }
    : null;
  const form = useForm({
    initialValues,
    schema: getGiveawaySchema(fixedTerms !== null),
    onSubmit: async ({ imageUri, endsAt, ...fields }) => {
      await saveWithPhoto(imageUri, imageUrl =>
        saveGiveaway.mutateAsync({
          ...fields,
          imageUrl,
          endsAt: endsAt.toISOString(),
          ...fixedTerms,
        })
      );
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={giveaway ? t('common:actions.save') : t('form.publish')}>
      <PhotoField form={form} name="imageUri" uploadProgress={uploadProgress} />
      <TextField
        form={form}
        name="title"
        label={t('common:fields.title')}
        characterLimit={limits.GiveawayInput.title}
      />
      {fixedTerms ? (
        <Notice
          icon={Lock}
          message={t('form.fixedTerms', {
            prize: fixedTerms.prize,
            time: formatDateTime(fixedTerms.endsAt),
          })}
        />
      ) : (
        <>
          <TextField
            form={form}
            name="prize"
            label={t('form.prize')}
            characterLimit={limits.GiveawayInput.prize}
          />
          <DateTimeField form={form} name="endsAt" label={t('form.endsAt')} />
        </>
      )}
      <TextField
        form={form}
        name="rulesMd"
        label={t('common:rules.title')}
        hint={t('common:rules.markdownHint')}
        multiline
      />
      {giveaway ? (
        <CancelGiveawayButton giveawayId={giveaway.id} />
      ) : (
        <Notice icon={ShieldCheck} message={t('form.publishNotice')} />
      )}
    </FormBody>
  );
}
