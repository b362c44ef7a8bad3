import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { RemotePhoto } from '@/components/RemotePhoto';

interface TargetPhotosProps {
  photos: Schemas['Photo'][];
  isRestricted: boolean;
}

/** Every photo at once, because any of them can be the reason for a report. */
export function TargetPhotos({ photos, isRestricted }: TargetPhotosProps): ReactElement {
  return (
    <View className="-m-0.5 flex-row flex-wrap">
      {photos.map((photo, index) => {
        // With an odd count the first photo takes a row, so that the grid has no gap.
        const isFullWidth = index === 0 && photos.length % 2 === 1;
        return (
          <View key={photo.url} className={clsx('p-0.5', isFullWidth ? 'w-full' : 'w-1/2')}>
            <RemotePhoto
              photo={photo}
              size={isFullWidth ? 'full' : 'thumbnail'}
              requiresAuthorization={isRestricted}
              className="aspect-[4/3] rounded-inner"
            />
          </View>
        );
      })}
    </View>
  );
}
