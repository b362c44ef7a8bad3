import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showInfoToast } from '@/components/toasts';
import type { PhotoSize } from '@/services/photos';
import { useServices } from '@/services/services';
import { fitCrop } from '../fitCrop';
import { CropFrame } from './CropFrame';

const GUTTER = 16;
const MAX_ZOOM = 4;

export interface MeasuredPhoto {
  uri: string;
  size: PhotoSize;
}

interface CropModalProps {
  photo: MeasuredPhoto;
  /** In whole numbers, such as 4 by 3. */
  aspect: PhotoSize;
  onCropped: (uri: string) => void;
  onClose: () => void;
}

export function CropModal({ photo, aspect, onCropped, onClose }: CropModalProps): ReactElement {
  const { t } = useTranslation(['photos', 'common']);
  const { photoProcessor } = useServices();
  const insets = useSafeAreaInsets();
  const cropRef = useRef<CropZoomRefType>(null);
  const [isSaving, setIsSaving] = useState(false);
  const frameWidth = useWindowDimensions().width - 2 * GUTTER;
  const frameSize = { width: frameWidth, height: (frameWidth * aspect.height) / aspect.width };

  async function saveCrop(): Promise<void> {
    if (!cropRef.current) return;
    setIsSaving(true);
    try {
      onCropped(
        await photoProcessor.convertToJpeg(
          photo.uri,
          fitCrop(cropRef.current.crop().crop, photo.size, aspect)
        )
      );
    } catch {
      showInfoToast(t('unreadable'));
    }
    onClose();
  }

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <View className="flex-1 overflow-hidden bg-black">
          <CropZoom
            ref={cropRef}
            cropSize={frameSize}
            resolution={photo.size}
            maxScale={MAX_ZOOM}
            panMode="clamp"
            OverlayComponent={() => <CropFrame size={frameSize} />}
          >
            <Image
              source={{ uri: photo.uri }}
              contentFit="fill"
              // Android crashes when it draws a bitmap above its size limit.
              allowDownscaling={Platform.OS === 'android'}
              style={StyleSheet.absoluteFill}
            />
          </CropZoom>
          <View
            className="absolute inset-x-0 h-14 flex-row items-center px-2"
            style={{ top: insets.top }}
          >
            <IconButton
              icon={X}
              variant="overlay"
              label={t('common:actions.close')}
              onPress={onClose}
            />
            <Text
              variant="subheading"
              color="onDark"
              role="heading"
              className="mr-11 flex-1 text-center"
            >
              {t('crop.title')}
            </Text>
          </View>
          <View className="absolute inset-x-4 gap-3" style={{ bottom: insets.bottom + 12 }}>
            <Text color="onDarkMuted" className="text-center">
              {t('crop.hint')}
            </Text>
            <Button
              label={t('crop.confirm')}
              isLoading={isSaving}
              onPress={() => void saveCrop()}
            />
          </View>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}
