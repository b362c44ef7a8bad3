import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';

interface EntryTileProps {
  entry: Schemas['PublicEntry'];
  /** Drawn over the photo. */
  children?: ReactNode;
}

export function EntryTile({ entry, children }: EntryTileProps): ReactElement {
  return (
    <View>
      <RemotePhoto
        photo={entry.photo}
        size="thumbnail"
        className="mb-1.5 aspect-[4/3] rounded-photo"
      >
        {children}
      </RemotePhoto>
      <Text variant="label" numberOfLines={1}>
        {entry.title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        @{entry.member.handle}
      </Text>
    </View>
  );
}
