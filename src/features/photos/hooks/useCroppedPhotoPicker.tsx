import { type ReactElement, useState } from 'react';
import { showInfoToast } from '@/components/toasts';
import { i18n } from '@/i18n/i18n';
import type { PhotoPicker, PhotoSize } from '@/services/photos';
import { useServices } from '@/services/services';
import { CropModal, type MeasuredPhoto } from '../components/CropModal';
import { PhotoSourceSheet } from '../components/PhotoSourceSheet';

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
  const { photoProcessor } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [photoToCrop, setPhotoToCrop] = useState<MeasuredPhoto | null>(null);

  async function openCropScreen(uri: string): Promise<void> {
    setPhotoToCrop({ uri, size: await photoProcessor.measurePhoto(uri) });
  }

  return {
    openPicker: () => setIsChoosingSource(true),
    pickerElement: (
      <>
        <PhotoSourceSheet
          isOpen={isChoosingSource}
          maxCount={1}
          onPicked={([uri]) => openCropScreen(uri)}
          onClose={() => setIsChoosingSource(false)}
        />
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

/** Falls back to the library when the camera permission is refused. */
export async function takeOrPickPhoto(photoPicker: PhotoPicker): Promise<string | null> {
  const result = await photoPicker.takePhoto();
  if (result.status === 'taken') return result.uri;
  if (result.status === 'cancelled') return null;
  showInfoToast(i18n.t('photos:cameraDenied'));
  const [uri = null] = await photoPicker.pickFromLibrary(1);
  return uri;
}
