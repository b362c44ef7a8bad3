import Eye from 'lucide-react-native/icons/eye';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits } from '@/api/generated/limits';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { FormBody } from '@/components/form/FormBody';
import { TextField } from '@/components/form/TextField';
import { useForm } from '@/components/form/useForm';
import { useCloseScreen } from '@/components/layout/useCloseScreen';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { showSuccessToast } from '@/components/toasts';
import { usePhotoSubmission } from '@/features/photos/api/hooks';
import { PhotoField } from '@/features/photos/components/PhotoField';
import { useSavePost } from '../api/staffHooks';
import { COUNT_NAMES } from '../postCounts';
import { getInitialPostValues, postSchema, toPostInput } from '../postFormValues';

const CARD_PHOTO_ASPECT = { width: 5, height: 3 };

/** Creates a post when `post` is undefined. */
export function PostForm({ post }: { post?: Schemas['StaffPost'] }): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const savePost = useSavePost(post?.id);
  const { uploadProgress, saveWithPhoto } = usePhotoSubmission();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialPostValues(post));
  const form = useForm({
    initialValues,
    schema: postSchema,
    onSubmit: async values => {
      const saveValues = (imageUrl: string | null): Promise<unknown> =>
        savePost.mutateAsync(toPostInput(values, imageUrl));
      await (values.imageUri ? saveWithPhoto(values.imageUri, saveValues) : saveValues(null));
      showSuccessToast(t('form.saved'));
      closeScreen();
    },
  });

  return (
    <FormBody form={form} submitLabel={post ? t('common:actions.save') : t('form.submit')}>
      <Notice icon={Eye} message={t('staff.publicNotice')} />
      <TextField
        form={form}
        name="permalink"
        label={t('form.permalink')}
        placeholder="https://www.facebook.com/groups/…"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="excerpt"
        label={t('form.excerpt')}
        characterLimit={limits.PostInput.excerpt}
        multiline
      />
      <View className="gap-1.5">
        <View className="flex-row gap-2">
          {COUNT_NAMES.map(name => (
            <View key={name} className="flex-1">
              <TextField form={form} name={name} label={t(`fields.${name}`)} inputMode="numeric" />
            </View>
          ))}
        </View>
        <Text variant="caption" color="textMuted">
          {t('form.countsHint')}
        </Text>
      </View>
      <DateTimeField form={form} name="postedAt" label={t('form.postedAt')} />
      <Field label={t('form.photo')}>
        <PhotoField
          form={form}
          name="imageUri"
          aspect={CARD_PHOTO_ASPECT}
          uploadProgress={uploadProgress}
        />
        {form.values.imageUri !== '' && (
          <Button
            variant="dangerText"
            isCompact
            label={t('form.removePhoto')}
            onPress={() => void form.setFieldValue('imageUri', '')}
          />
        )}
      </Field>
    </FormBody>
  );
}
