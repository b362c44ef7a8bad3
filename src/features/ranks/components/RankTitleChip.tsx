import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { getRankProgress } from '../rankTitles';

export function RankTitleChip({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('ranks');
  return (
    <Chip tone="rank" icon={Sparkles} label={t(`titles.${getRankProgress(points).title.key}`)} />
  );
}
