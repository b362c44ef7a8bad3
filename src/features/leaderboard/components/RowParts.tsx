import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatNumber } from '@/i18n/format';
import { i18n } from '@/i18n/i18n';
import type { ColorName } from '@/theme/colors';
import type { Board } from '../api/hooks';

export interface RowProps {
  row: Schemas['LeaderboardRow'];
  board: Board;
}

type RowMember = RowProps['row']['member'];

export function getMemberName(member: RowMember): string {
  return member ? `@${member.handle}` : i18n.t('anonymousMember');
}

/** Opens the member's profile. A blocked member's row is announced, but cannot be opened. */
export function ProfileLink({
  row: { rank, score, member },
  board,
  className,
  children,
}: RowProps & { className: string; children: ReactNode }): ReactElement {
  const { t } = useTranslation('leaderboard');
  const navigation = useNavigation();
  const label = t(`rowLabel.${board}`, { rank, name: getMemberName(member), count: score });

  if (!member) {
    return (
      <View accessible aria-label={label} className={className}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      label={label}
      className={className}
      onPress={() => navigation.navigate('Profile', { userId: member.id })}
    >
      {children}
    </Touchable>
  );
}

export function Score({ row, board, color }: RowProps & { color: ColorName }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      {board === 'hearts' && (
        <Icon icon={Heart} size={13} color={color === 'onPrimary' ? color : 'heart'} isFilled />
      )}
      <Text variant="bodyStrong" color={color}>
        {formatNumber(row.score)}
      </Text>
    </View>
  );
}
