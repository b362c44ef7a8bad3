import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';

interface EligibleMemberRowProps {
  member: Schemas['EligibleMember'];
  rank: number;
  /** Would win if the month closed now. */
  isLeading: boolean;
}

export function EligibleMemberRow({
  member,
  rank,
  isLeading,
}: EligibleMemberRowProps): ReactElement {
  const { t } = useTranslation(['monthlyPrize', 'common']);
  const navigation = useNavigation();
  const status = (member.hasWon && t('staff.winner')) || (isLeading && t('staff.leading'));

  return (
    <Touchable
      label={`@${member.handle}`}
      aria-valuetext={[t('common:points', { count: member.gain }), status]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('Profile', { userId: member.id })}
      className="min-h-11 flex-row items-center gap-3"
    >
      <Text variant="label" color="textMuted" className="min-w-5 text-center">
        {rank}
      </Text>
      <Avatar member={member} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          @{member.handle}
        </Text>
        {status !== false && (
          <Text variant="captionStrong" color="rank">
            {status}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong">+{formatNumber(member.gain)}</Text>
    </Touchable>
  );
}
