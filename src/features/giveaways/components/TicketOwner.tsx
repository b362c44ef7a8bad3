import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Touchable } from '@/components/Touchable';

const ROW_CLASS_NAME = 'min-h-11 flex-1 flex-row items-center gap-3';

interface TicketOwnerProps {
  member: Schemas['Ticket']['member'];
  avatarSize: number;
  renderName: (name: string) => ReactNode;
}

/** Opens the owner's profile. An anonymous owner cannot be opened. */
export function TicketOwner({ member, avatarSize, renderName }: TicketOwnerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!member) {
    return (
      <View className={ROW_CLASS_NAME}>
        <Avatar member={null} size={avatarSize} />
        {renderName(t('anonymousMember'))}
      </View>
    );
  }
  return (
    <Touchable
      label={`@${member.handle}`}
      onPress={() => navigation.navigate('Profile', { userId: member.id })}
      className={ROW_CLASS_NAME}
    >
      <Avatar member={member} size={avatarSize} />
      {renderName(`@${member.handle}`)}
    </Touchable>
  );
}
