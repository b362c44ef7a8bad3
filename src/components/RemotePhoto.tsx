import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { usePhotoSource } from './usePhotoSource';

const FADE_DURATION_MS = 180;

interface RemotePhotoProps {
  photo: Schemas['Photo'];
  size: 'thumbnail' | 'full';
  /** Must give the photo its dimensions, such as `aspect-[4/3]`. */
  className: string;
  /** For staff screens that show hidden content. */
  requiresAuthorization?: boolean;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Fades in from its thumbhash. */
export function RemotePhoto({
  photo,
  size,
  className,
  requiresAuthorization,
  children,
}: RemotePhotoProps): ReactElement {
  const sourceProps = usePhotoSource(
    size === 'full' ? photo.url : photo.thumbnailUrl,
    requiresAuthorization
  );
  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)}>
      <Image
        {...sourceProps}
        placeholder={{ thumbhash: photo.thumbhash }}
        placeholderContentFit="cover"
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
