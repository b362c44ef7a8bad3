import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Coin } from '@/components/Coin';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { getRankProgress, type RankTitle } from '../rankTitles';
import { titleCoins } from '../titleCoins';

interface RankTitleRowProps {
  title: RankTitle;
  /** Undefined for a guest, who sees every coin in color. */
  points: number | undefined;
}

function TitleStatus({ title, points }: { title: RankTitle; points: number }): ReactElement {
  const { t } = useTranslation('ranks');
  if (getRankProgress(points).title === title)
    return <Chip tone="rank" label={t('status.current')} />;

  const isReached = points >= title.minPoints;
  return (
    <View accessible role="img" aria-label={t(isReached ? 'status.reached' : 'status.locked')}>
      <Icon icon={isReached ? Check : Lock} size={18} color={isReached ? 'success' : 'textMuted'} />
    </View>
  );
}

export function RankTitleRow({ title, points }: RankTitleRowProps): ReactElement {
  const { t } = useTranslation('ranks');
  const { icon, metal } = titleCoins[title.key];
  const isLocked = points !== undefined && points < title.minPoints;
  return (
    <View className="flex-row items-center gap-3 px-3.5 py-2">
      <Coin icon={icon} metal={isLocked ? null : metal} size={48} />
      <View className="flex-1">
        <Text variant="bodyStrong">{t(`titles.${title.key}`)}</Text>
        <Text variant="caption" color="textMuted">
          {t('threshold', { count: title.minPoints })}
        </Text>
      </View>
      {points !== undefined && <TitleStatus title={title} points={points} />}
    </View>
  );
}
