import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { getRankProgress, getRankTitleName } from '@/features/ranks/rankTitles';
import { formatNumber } from '@/i18n/format';
import { getMemberName, ProfileLink, type RowProps, Score } from './RowParts';

function RowContent({
  row,
  board,
  caption,
  isPinned,
}: RowProps & { caption: string | null; isPinned?: boolean }): ReactElement {
  const color = isPinned ? 'onPrimary' : 'text';
  const mutedColor = isPinned ? 'onPrimary' : 'textMuted';
  return (
    <>
      <Text variant="label" color={mutedColor} className="min-w-6 text-center">
        {formatNumber(row.rank)}
      </Text>
      <Avatar member={row.member} size={40} />
      <View className="flex-1">
        <Text variant="bodyStrong" color={row.member ? color : mutedColor} numberOfLines={1}>
          {getMemberName(row.member)}
        </Text>
        {caption !== null && (
          <Text variant="caption" color={mutedColor} numberOfLines={2}>
            {caption}
          </Text>
        )}
      </View>
      <Score row={row} board={board} color={color} />
    </>
  );
}

export function LeaderboardRow({ row, board }: RowProps): ReactElement {
  return (
    <ProfileLink row={row} board={board} className="min-h-11 flex-row items-center gap-2.5 pr-2">
      <RowContent
        row={row}
        board={board}
        caption={row.member && getRankTitleName(row.member.points)}
      />
    </ProfileLink>
  );
}

/** Pinned below the list. Opens the rank titles. */
export function OwnRow({ row, board }: RowProps): ReactElement {
  const { t } = useTranslation(['leaderboard', 'ranks']);
  const navigation = useNavigation();
  const { title, next } = getRankProgress(row.member?.points ?? 0);
  const caption =
    next && board === 'points'
      ? t('ownRow.toNext', {
          count: next.remainingPoints,
          title: t(`ranks:titles.${next.title.key}`),
        })
      : t('ownRow.withTitle', { title: t(`ranks:titles.${title.key}`) });

  return (
    <Touchable
      label={t(`rowLabel.${board}`, { rank: row.rank, name: caption, count: row.score })}
      onPress={() => navigation.navigate('RankTitles')}
      className="mx-3 mb-2 min-h-14 flex-row items-center gap-2.5 rounded-card bg-primary py-2 pl-2 pr-3"
    >
      <RowContent row={row} board={board} caption={caption} isPinned />
    </Touchable>
  );
}
