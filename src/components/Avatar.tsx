import { Image } from 'expo-image';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '@/api/types';
import { avatarColors } from '@/theme/colors';
import { Icon } from './Icon';
import { Text } from './Text';
import { usePhotoSource } from './usePhotoSource';

interface AvatarProps {
  /** Null for a blocked, suspended or deleted member. */
  member: Pick<Schemas['MemberSummary'], 'handle' | 'avatarUrl'> | null;
  size: number;
  /** For staff screens that show a suspended member. */
  requiresAuthorization?: boolean;
}

function getAvatarColor(handle: string): string | undefined {
  const checksum = [...handle].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

/** The initial shows while the photo loads, and when there is none. */
export function Avatar({ member, size, requiresAuthorization }: AvatarProps): ReactElement {
  const sourceProps = usePhotoSource(member?.avatarUrl ?? null, requiresAuthorization);
  if (!member) {
    return (
      <View
        className="items-center justify-center rounded-full bg-surface-muted"
        style={{ width: size, height: size }}
      >
        <Icon icon={UserRound} size={size / 2} color="textMuted" />
      </View>
    );
  }

  const { handle, avatarUrl } = member;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: getAvatarColor(handle) }}
    >
      <Text
        variant="heading"
        color="onPrimary"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {handle.charAt(0).toUpperCase()}
      </Text>
      {avatarUrl !== null && <Image {...sourceProps} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
