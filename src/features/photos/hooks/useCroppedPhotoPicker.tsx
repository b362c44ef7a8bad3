import { type ReactElement, useState } from 'react';
import type { PhotoSize } from '@/services/photos';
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
