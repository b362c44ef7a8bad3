import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { UploadState } from '../../hooks/usePhotoUploads';
import type { DraftPhoto } from '../../setupFormValues';

export const DRAG_ACTIVATION_DELAY_MS = 250;

/** Keeps the bar recognizable while the upload waits in the queue. */
const MIN_VISIBLE_PROGRESS = 0.08;

// With a long-press handler, releasing a dragged tile does not also press it.
const dragProps = { delayLongPress: DRAG_ACTIVATION_DELAY_MS, onLongPress: () => undefined };

interface DraftPhotoTileProps {
  photo: DraftPhoto;
  index: number;
  uploadState: UploadState;
  onPress: () => void;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftPhotoTile({
  photo,
  index,
  uploadState,
  onPress,
  onRetry,
  onRemove,
}: DraftPhotoTileProps): ReactElement {
  const { t } = useTranslation(['setups', 'common']);
  const position = index + 1;
  const hasFailed = uploadState !== undefined && 'error' in uploadState;

  return (
    <View className="aspect-square overflow-hidden rounded-card bg-surface-muted">
      <Image source={{ uri: photo.previewUri }} style={StyleSheet.absoluteFill} />
      {uploadState && 'progress' in uploadState && (
        <View className="absolute inset-0 justify-center bg-overlay px-3.5">
          <ProgressBar
            isOnDark
            fraction={Math.max(uploadState.progress, MIN_VISIBLE_PROGRESS)}
            label={t('photos.sending', { position })}
          />
        </View>
      )}
      {hasFailed ? (
        <Touchable
          label={t('photos.retry', { position })}
          onPress={onRetry}
          {...dragProps}
          className="flex-1 items-center justify-center gap-1 rounded-card border-2 border-danger bg-overlay pt-3"
        >
          <Icon icon={RotateCw} color="onDark" />
          <Text variant="captionStrong" color="onDark">
            {t('common:actions.retry')}
          </Text>
        </Touchable>
      ) : (
        <Touchable
          label={t('photos.name', { position })}
          onPress={onPress}
          {...dragProps}
          className="flex-1 items-start justify-end p-1.5"
        >
          {index === 0 && (
            <View className="rounded-full bg-primary px-2 py-0.5">
              <Text variant="captionStrong" color="onPrimary" numberOfLines={1}>
                {t('photos.cover')}
              </Text>
            </View>
          )}
        </Touchable>
      )}
      <Touchable
        label={t('photos.remove', { position })}
        onPress={onRemove}
        {...dragProps}
        className="absolute right-0 top-0 size-11 items-end p-1.5"
      >
        <View className="size-6 items-center justify-center rounded-full bg-overlay">
          <Icon icon={X} size={14} color="onDark" />
        </View>
      </Touchable>
    </View>
  );
}
