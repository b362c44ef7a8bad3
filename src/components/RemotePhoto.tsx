import { clsx } from 'clsx';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';

const FADE_DURATION_MS = 180;

interface RemotePhotoProps {
  photo: Schemas['Photo'];
  size: 'thumbnail' | 'full';
  /** Must give the photo its dimensions, such as `aspect-[4/3]`. */
  className: string;
  /** Drawn over the photo. */
  children?: ReactNode;
}

/** Fades in from its thumbhash. */
export function RemotePhoto({ photo, size, className, children }: RemotePhotoProps): ReactElement {
  const uri = size === 'full' ? photo.url : photo.thumbnailUrl;
  return (
    <View className={clsx('overflow-hidden bg-surface-muted', className)}>
      <Image
        source={{ uri }}
        recyclingKey={uri}
        placeholder={{ thumbhash: photo.thumbhash }}
        placeholderContentFit="cover"
        transition={FADE_DURATION_MS}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
