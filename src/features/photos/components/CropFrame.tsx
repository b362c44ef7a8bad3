import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PhotoSize } from '@/services/photos';

/** Dims everything outside the crop, and draws the rule of thirds inside it. */
export function CropFrame({ size }: { size: PhotoSize }): ReactElement {
  return (
    <View className="size-full">
      <View className="flex-1 bg-overlay" />
      <View className="flex-row">
        <View className="flex-1 bg-overlay" />
        <View className="rounded-inner border-2 border-primary" style={size}>
          <View className="absolute inset-y-0 left-1/3 w-1/3 border-x border-on-dark-fill" />
          <View className="absolute inset-x-0 top-1/3 h-1/3 border-y border-on-dark-fill" />
        </View>
        <View className="flex-1 bg-overlay" />
      </View>
      <View className="flex-1 bg-overlay" />
    </View>
  );
}
