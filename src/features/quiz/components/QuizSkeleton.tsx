import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RowSkeleton, Skeleton } from '@/components/states/Skeleton';

/** The shape of the lobby and of a result: a banner, a row of figures and a list. */
export function QuizSkeleton(): ReactElement {
  return (
    <View className="gap-4 px-4 pt-1">
      <Skeleton className="h-44 rounded-photo" />
      <Skeleton className="h-16 rounded-field" />
      <RowSkeleton />
      <RowSkeleton />
    </View>
  );
}
