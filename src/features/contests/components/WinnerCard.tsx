import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { RankCoin } from '@/components/RankCoin';
import { RemotePhoto } from '@/components/RemotePhoto';
import { Text } from '@/components/Text';

export function WinnerCard({ rank, entry }: Schemas['ContestWinner']): ReactElement {
  const { t } = useTranslation('contests');
  const rankLabel = t('rank', { count: rank, ordinal: true });
  return (
    <Card>
      {entry && rank === 1 && (
        <RemotePhoto photo={entry.photo} size="full" className="aspect-[16/10]" />
      )}
      <View className="flex-row items-center gap-3 p-3">
        <RankCoin rank={rank} size={40} />
        <View className="flex-1">
          <Text variant="bodyStrong" color={entry ? 'text' : 'textMuted'} numberOfLines={2}>
            {entry?.title ?? t('detail.unavailableWinner')}
          </Text>
          <Text variant="caption" color="textMuted">
            {entry ? `${rankLabel} · @${entry.member.handle}` : rankLabel}
          </Text>
        </View>
        {entry && rank > 1 && (
          <RemotePhoto
            photo={entry.photo}
            size="thumbnail"
            className="h-[60px] w-20 rounded-inner"
          />
        )}
      </View>
    </Card>
  );
}
