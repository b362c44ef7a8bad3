import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { showInfoToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import type { PhotoPicker, PhotoSize } from '@/services/photos';
import { useServices } from '@/services/services';
import { CropModal, type MeasuredPhoto } from '../components/CropModal';

async function pickOnePhoto(photoPicker: PhotoPicker): Promise<string | null> {
  const [uri = null] = await photoPicker.pickFromLibrary(1);
  return uri;
}

/** Falls back to the library when the camera permission is refused. */
export async function takeOrPickPhoto(photoPicker: PhotoPicker): Promise<string | null> {
  const result = await photoPicker.takePhoto();
  if (result.status === 'taken') return result.uri;
  if (result.status === 'cancelled') return null;
  showInfoToast(i18n.t('photos:cameraDenied'));
  return pickOnePhoto(photoPicker);
}

interface CroppedPhotoPicker {
  openPicker: () => void;
  /** The source sheet and the crop screen. Render it anywhere in the screen. */
  pickerElement: ReactElement;
}

/** Camera or library, then a crop to `aspect`. `onPicked` receives the URI of a JPEG. */
export function useCroppedPhotoPicker(
  aspect: PhotoSize,
  onPicked: (uri: string) => void
): CroppedPhotoPicker {
  const { t } = useTranslation('photos');
  const { photoPicker, photoProcessor } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [photoToCrop, setPhotoToCrop] = useState<MeasuredPhoto | null>(null);

  const cropPhoto = useCallback(
    (pendingUri: Promise<string | null>) =>
      void pendingUri
        .then(
          async uri => uri && setPhotoToCrop({ uri, size: await photoProcessor.measurePhoto(uri) })
        )
        .catch(() => showInfoToast(i18n.t('photos:unreadable'))),
    [photoProcessor]
  );

  useEffect(() => cropPhoto(photoPicker.recoverPendingPhoto()), [cropPhoto, photoPicker]);

  function selectSource(getPhoto: (photoPicker: PhotoPicker) => Promise<string | null>): void {
    setIsChoosingSource(false);
    cropPhoto(getPhoto(photoPicker));
  }

  return {
    openPicker: () => setIsChoosingSource(true),
    pickerElement: (
      <>
        {isChoosingSource && (
          <BottomSheet title={t('add')} onClose={() => setIsChoosingSource(false)}>
            <Card>
              <MenuRow
                icon={Camera}
                label={t('source.camera')}
                onPress={() => selectSource(takeOrPickPhoto)}
              />
              <MenuRow
                icon={Images}
                label={t('source.library')}
                onPress={() => selectSource(pickOnePhoto)}
              />
            </Card>
          </BottomSheet>
        )}
        {photoToCrop && (
          <CropModal
            photo={photoToCrop}
            aspect={aspect}
            onCropped={onPicked}
            onClose={() => setPhotoToCrop(null)}
          />
        )}
      </>
    ),
  };
}
