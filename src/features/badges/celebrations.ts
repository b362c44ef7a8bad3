import type { LucideIcon } from 'lucide-react-native';
import type { Schemas } from '@/api/types';
import { getRankProgress } from '@/features/ranks/rankTitles';
import { titleCoins } from '@/features/ranks/titleCoins';
import { i18n } from '@/i18n/i18n';
import type { Metal } from '@/theme/colors';
import { badgeCoins } from './badgeCoins';

export interface Celebration {
  key: string;
  kind: 'badge' | 'title';
  name: string;
  coin: { icon: LucideIcon; metal: Metal };
  /** Tells the server that it was shown. */
  record: Schemas['Celebration'];
}

/** A member who passed several rank titles at once is congratulated on the highest. */
export function listCelebrations({
  badgeKeys,
  points,
  previousPoints,
}: Schemas['PendingCelebrations']): Celebration[] {
  const celebrations = badgeKeys.map<Celebration>(key => ({
    key,
    kind: 'badge',
    name: i18n.t(`badges:names.${key}`),
    coin: badgeCoins[key],
    record: { badgeKey: key },
  }));

  const { key, minPoints } = getRankProgress(points).title;
  if (minPoints > previousPoints) {
    celebrations.push({
      key,
      kind: 'title',
      name: i18n.t(`ranks:titles.${key}`),
      coin: titleCoins[key],
      record: { points },
    });
  }
  return celebrations;
}
