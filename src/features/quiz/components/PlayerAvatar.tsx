import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Icon } from '@/components/Icon';

interface PlayerAvatarProps {
  /** Null draws the placeholder of an anonymous player. */
  member: Schemas['QuizTopScore']['member'];
  size: number;
}

export function PlayerAvatar({ member, size }: PlayerAvatarProps): ReactElement {
  if (member) return <Avatar member={member} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-full bg-surface-muted"
      style={{ width: size, height: size }}
    >
      <Icon icon={UserRound} size={size / 2} color="textMuted" />
    </View>
  );
}
