import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { RankCoin } from '@/components/RankCoin';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { ViewablePhoto } from '@/features/viewer/components/ViewablePhoto';

function WinnerCaption({ rank, entry }: Schemas['ContestWinner']): ReactElement {
  const { t } = useTranslation('contests');
  const navigation = useNavigation();
  const rankLabel = t('rank', { count: rank, ordinal: true });
  const caption = entry ? `${rankLabel} · @${entry.member.handle}` : rankLabel;
  const lines = (
    <>
      <Text variant="bodyStrong" color={entry ? 'text' : 'textMuted'} numberOfLines={2}>
        {entry?.title ?? t('detail.unavailableWinner')}
      </Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {caption}
      </Text>
    </>
  );

  if (!entry) return <View className="flex-1">{lines}</View>;
  return (
    <Touchable
      label={caption}
      aria-valuetext={entry.title}
      onPress={() => navigation.navigate('Profile', { userId: entry.member.id })}
      className="min-h-11 flex-1 justify-center"
    >
      {lines}
    </Touchable>
  );
}

export function WinnerCard({ rank, entry }: Schemas['ContestWinner']): ReactElement {
  return (
    <Card>
      {entry && rank === 1 && (
        <ViewablePhoto
          title={entry.title}
          photo={entry.photo}
          size="full"
          className="aspect-[16/10]"
        />
      )}
      <View className="flex-row items-center gap-3 p-3">
        <RankCoin rank={rank} size={40} />
        <WinnerCaption rank={rank} entry={entry} />
        {entry && rank > 1 && (
          <ViewablePhoto
            title={entry.title}
            photo={entry.photo}
            size="thumbnail"
            className="h-[60px] w-20 rounded-inner"
          />
        )}
      </View>
    </Card>
  );
}
