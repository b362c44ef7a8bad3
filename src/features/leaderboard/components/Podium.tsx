import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { metals } from '@/theme/colors';
import type { Board } from '../api/hooks';
import { getMemberName, ProfileLink, type RowProps, Score } from './RowParts';

const firstStep = { metal: metals.gold, height: 84, avatarSize: 64 };

/** By rank, so that members who tie stand equally high. */
const steps = [
  firstStep,
  { metal: metals.silver, height: 58, avatarSize: 52 },
  { metal: metals.bronze, height: 42, avatarSize: 52 },
];

/** The leader stands in the middle. */
const ROW_INDEX_BY_COLUMN = [1, 0, 2];

function PodiumColumn({ row, board }: RowProps): ReactElement {
  const { metal, height, avatarSize } = steps[row.rank - 1] ?? firstStep;
  return (
    <ProfileLink row={row} board={board} className="items-center">
      {row.rank === 1 && <Crown aria-hidden size={24} color={metal.base} fill={metal.base} />}
      <View className="mb-1 rounded-full border-2 p-0.5" style={{ borderColor: metal.base }}>
        <Avatar member={row.member} size={avatarSize} />
      </View>
      <Text variant="label" numberOfLines={1}>
        {getMemberName(row.member)}
      </Text>
      <Score row={row} board={board} color="textMuted" />
      <View
        className="mt-1.5 w-full items-center justify-center overflow-hidden rounded-t-card"
        style={{ height }}
      >
        <LinearGradient colors={[metal.highlight, metal.base]} style={StyleSheet.absoluteFill} />
        <Text variant="title" color="onPrimary" allowFontScaling={false}>
          {row.rank}
        </Text>
      </View>
    </ProfileLink>
  );
}

export function Podium({ rows, board }: { rows: RowProps['row'][]; board: Board }): ReactElement {
  return (
    <View className="flex-row items-end gap-2 pb-1">
      {ROW_INDEX_BY_COLUMN.map(rowIndex => {
        const row = rows[rowIndex];
        return (
          <View key={rowIndex} className="flex-1">
            {row && <PodiumColumn row={row} board={board} />}
          </View>
        );
      })}
    </View>
  );
}
