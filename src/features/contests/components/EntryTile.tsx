import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';

export const ENTRY_PHOTO_CLASS_NAME = 'aspect-[4/3] rounded-photo';

interface EntryProps {
  entry: Schemas['PublicEntry'];
}

export function EntryCaption({ entry }: EntryProps): ReactElement {
  return (
    <View className="min-h-11 pt-1.5">
      <Text variant="label" numberOfLines={1}>
        {entry.title}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1} className="pr-6">
        @{entry.member.handle}
      </Text>
    </View>
  );
}

/** Has no actions of its own, so that it can be a choice. `children` are drawn over the photo. */
export function EntryTile({ entry, children }: EntryProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <RemotePhoto photo={entry.photo} size="thumbnail" className={ENTRY_PHOTO_CLASS_NAME}>
        {children}
      </RemotePhoto>
      <EntryCaption entry={entry} />
    </View>
  );
}
