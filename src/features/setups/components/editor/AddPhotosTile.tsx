import ImagePlus from 'lucide-react-native/icons/image-plus';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { showInfoToast } from '@/components/toasts';
import { Touchable } from '@/components/Touchable';
import { takeOrPickPhoto } from '@/features/photos/hooks/useCroppedPhotoPicker';
import { useServices } from '@/services/services';

interface AddPhotosTileProps {
  maxCount: number;
  onPicked: (uris: string[]) => void;
}

export function AddPhotosTile({ maxCount, onPicked }: AddPhotosTileProps): ReactElement {
  const { t } = useTranslation(['setups', 'photos']);
  const { photoPicker } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);

  function receivePhotos(selection: Promise<string[] | string | null>): void {
    selection.then(
      // Android's older pickers ignore the selection limit.
      uris => uris && onPicked([uris].flat().slice(0, maxCount)),
      () => showInfoToast(t('photos:unreadable'))
    );
  }

  function selectSource(selection: Promise<string[] | string | null>): void {
    setIsChoosingSource(false);
    receivePhotos(selection);
  }

  const recoverPhoto = useEffectEvent(() => receivePhotos(photoPicker.recoverPendingPhoto()));
  useEffect(() => recoverPhoto(), []);

  return (
    <>
      <Touchable
        label={t('photos.add')}
        onPress={() => setIsChoosingSource(true)}
        className="aspect-square items-center justify-center gap-1.5 rounded-card border border-dashed border-text-muted p-1"
      >
        <Icon icon={ImagePlus} size={24} color="textMuted" />
        <Text variant="caption" color="textMuted" className="text-center">
          {t('photos.add')}
        </Text>
      </Touchable>
      {isChoosingSource && (
        <BottomSheet title={t('photos.add')} onClose={() => setIsChoosingSource(false)}>
          <Card>
            <MenuRow
              icon={Images}
              label={t('photos:source.library')}
              onPress={() => selectSource(photoPicker.pickFromLibrary(maxCount))}
            />
            <MenuRow
              icon={Camera}
              label={t('photos:source.camera')}
              onPress={() => selectSource(takeOrPickPhoto(photoPicker))}
            />
          </Card>
        </BottomSheet>
      )}
    </>
  );
}
