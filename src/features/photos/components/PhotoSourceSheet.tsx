import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { showInfoToast } from '@/components/toasts';
import { useServices } from '@/services/services';

interface PhotoSourceSheetProps {
  isOpen: boolean;
  maxCount: number;
  /** Receives 1 to `maxCount` URIs. A rejection is shown as an unreadable photo. */
  onPicked: (uris: [string, ...string[]]) => void | Promise<void>;
  onClose: () => void;
}

/**
 * Offers the camera and the library. Keep it mounted while it is closed: on mount it recovers the
 * photo of a camera session during which Android ended the process.
 */
export function PhotoSourceSheet({
  isOpen,
  maxCount,
  onPicked,
  onClose,
}: PhotoSourceSheetProps): ReactElement | null {
  const { t } = useTranslation('photos');
  const { photoPicker } = useServices();

  async function takePhoto(): Promise<string[]> {
    const result = await photoPicker.takePhoto();
    if (result.status === 'taken') return [result.uri];
    if (result.status === 'cancelled') return [];
    showInfoToast(t('cameraDenied'));
    return photoPicker.pickFromLibrary(maxCount);
  }

  function receivePhotos(selection: Promise<string[]>): void {
    selection
      .then(uris => {
        // Android's older pickers ignore the selection limit.
        const [firstUri, ...otherUris] = uris.slice(0, maxCount);
        return firstUri ? onPicked([firstUri, ...otherUris]) : undefined;
      })
      .catch(() => showInfoToast(t('unreadable')));
  }

  function selectSource(selection: Promise<string[]>): void {
    onClose();
    receivePhotos(selection);
  }

  const recoverPhoto = useEffectEvent(() =>
    receivePhotos(photoPicker.recoverPendingPhoto().then(uri => (uri ? [uri] : [])))
  );
  useEffect(() => recoverPhoto(), []);

  if (!isOpen) return null;
  return (
    <BottomSheet title={t('add')} onClose={onClose}>
      <Card>
        <MenuRow
          icon={Camera}
          label={t('source.camera')}
          onPress={() => selectSource(takePhoto())}
        />
        <MenuRow
          icon={Images}
          label={t('source.library')}
          onPress={() => selectSource(photoPicker.pickFromLibrary(maxCount))}
        />
      </Card>
    </BottomSheet>
  );
}
