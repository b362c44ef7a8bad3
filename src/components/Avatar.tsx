import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { avatarColors } from '@/theme/colors';
import { Text } from './Text';

interface AvatarProps {
  member: Pick<Schemas['MemberSummary'], 'handle' | 'avatarUrl'>;
  size: number;
}

function getAvatarColor(handle: string): string | undefined {
  const checksum = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ member: { handle, avatarUrl }, size }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(handle) }}
    >
      {avatarUrl ? (
        <Image
          source={{ uri: avatarUrl }}
          recyclingKey={avatarUrl}
          style={{ width: size, height: size }}
        />
      ) : (
        <Text
          variant="heading"
          color="onPrimary"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {handle.charAt(0).toUpperCase()}
        </Text>
      )}
    </View>
  );
}
