import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../states/Skeleton';

export function FormSkeleton(): ReactElement {
  return (
    <View className="gap-6 px-4 pt-1">
      <Skeleton className="aspect-[4/3] rounded-photo" />
      <Skeleton className="h-12 rounded-field" />
      <Skeleton className="h-12 rounded-field" />
    </View>
  );
}
