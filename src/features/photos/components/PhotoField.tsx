import { clsx } from 'clsx';
import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/Chip';
import { FieldError } from '@/components/form/Field';
import { type Form, getFieldError } from '@/components/form/useForm';
import { IconTile } from '@/components/IconTile';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { PhotoSize } from '@/services/photos';
import { useCroppedPhotoPicker } from '../hooks/useCroppedPhotoPicker';

const LANDSCAPE: PhotoSize = { width: 4, height: 3 };

interface PhotoFieldProps<Values> {
  form: Form<Values>;
  /** The path of a string: a local URI, the URL of an earlier upload, or empty. */
  name: string;
  /** From `usePhotoSubmission`. */
  uploadProgress: number | null;
  aspect?: PhotoSize;
}

export function PhotoField<Values>({
  form,
  name,
  uploadProgress,
  aspect = LANDSCAPE,
}: PhotoFieldProps<Values>): ReactElement {
  const { t } = useTranslation('photos');
  const uri = form.getFieldMeta<string>(name).value;
  const error = getFieldError(form, name);
  const setUri = (newUri: string): void => void form.setFieldValue(name, newUri);
  const { openPicker, pickerElement } = useCroppedPhotoPicker(aspect, setUri);

  return (
    <View className="gap-1.5">
      <Touchable
        label={t(uri ? 'change' : 'add')}
        onPress={openPicker}
        disabled={form.isSubmitting}
        className={clsx(
          'items-center justify-center gap-1 overflow-hidden rounded-photo',
          !uri && 'border border-dashed',
          error ? 'border-danger' : 'border-text-muted'
        )}
        style={{ aspectRatio: aspect.width / aspect.height }}
      >
        {uri ? (
          <>
            {/* The system can purge a draft's cached file, and the member must then pick again. */}
            <Image
              source={{ uri }}
              style={StyleSheet.absoluteFill}
              onError={() => !uri.startsWith('http') && setUri('')}
            />
            <Chip
              tone="overlay"
              icon={RefreshCw}
              label={t('change')}
              className="absolute bottom-2.5 right-2.5"
            />
          </>
        ) : (
          <>
            <IconTile icon={ImagePlus} tone="primary" />
            <Text variant="subheading" className="mt-2">
              {t('add')}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('addHint')}
            </Text>
          </>
        )}
        {uploadProgress !== null && (
          <View className="absolute inset-0 justify-center gap-2 bg-overlay px-10">
            <Text variant="bodyStrong" color="onDark" className="text-center">
              {t('uploading')}
            </Text>
            <ProgressBar isOnDark fraction={uploadProgress} label={t('uploading')} />
          </View>
        )}
      </Touchable>
      <FieldError message={error} />
      {pickerElement}
    </View>
  );
}
