import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import type { Schemas } from '@/api/types';
import { Chip } from '@/components/Chip';

const FADE_DURATION_MS = 180;

/** Sized to the photo itself, because the gallery limits panning to its child's bounds. */
export function ViewerPhoto({ photo }: { photo: Schemas['Photo'] }): ReactElement {
  const { t } = useTranslation('viewer');
  const [hasFailed, setHasFailed] = useState(false);
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());

  return (
    <View className="items-center justify-center" style={size}>
      <Image
        source={{ uri: photo.url }}
        placeholder={{ thumbhash: photo.thumbhash }}
        placeholderContentFit="cover"
        // A copy scaled to the screen would blur when zoomed.
        allowDownscaling={false}
        transition={FADE_DURATION_MS}
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && <Chip tone="overlay" icon={ImageOff} label={t('loadFailed')} />}
    </View>
  );
}
