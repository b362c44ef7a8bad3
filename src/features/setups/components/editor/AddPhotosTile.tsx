import ImagePlus from 'lucide-react-native/icons/image-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { PhotoSourceSheet } from '@/features/photos/components/PhotoSourceSheet';

interface AddPhotosTileProps {
  maxCount: number;
  onPicked: (uris: string[]) => void;
}

export function AddPhotosTile({ maxCount, onPicked }: AddPhotosTileProps): ReactElement {
  const { t } = useTranslation('setups');
  const [isChoosingSource, setIsChoosingSource] = useState(false);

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
      <PhotoSourceSheet
        isOpen={isChoosingSource}
        maxCount={maxCount}
        onPicked={onPicked}
        onClose={() => setIsChoosingSource(false)}
      />
    </>
  );
}
