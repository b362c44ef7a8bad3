import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Touchable } from '@/components/Touchable';

interface ViewablePhotoProps extends ComponentProps<typeof RemotePhoto> {
  /** Names the photo for a screen reader. */
  title: string;
}

/** A `RemotePhoto` that opens in the viewer. */
export function ViewablePhoto({ title, ...photoProps }: ViewablePhotoProps): ReactElement {
  const { t } = useTranslation('viewer');
  const navigation = useNavigation();
  return (
    <Touchable
      label={t('open', { title })}
      onPress={() =>
        navigation.navigate('PhotoViewer', { photos: [photoProps.photo], initialIndex: 0 })
      }
    >
      <RemotePhoto {...photoProps} />
    </Touchable>
  );
}
