import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';

interface ProfileAvatarProps {
  member: Schemas['MemberSummary'];
  /** Drawn over the avatar. */
  children?: ReactNode;
}

/** The large avatar, ringed so that it stands out from the cover that it overlaps. */
export function ProfileAvatar({ member, children }: ProfileAvatarProps): ReactElement {
  return (
    <View className="rounded-full bg-background p-1">
      <Avatar member={member} size={84} />
      {children}
    </View>
  );
}
