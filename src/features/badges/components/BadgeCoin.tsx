import type { ReactElement } from 'react';
import type { Schemas } from '@/api/types';
import { Coin } from '@/components/Coin';
import { badgeCoins } from '../badgeCoins';

export function BadgeCoin({
  badge,
  size,
}: {
  badge: Schemas['Badge'];
  size: number;
}): ReactElement {
  const { icon, metal } = badgeCoins[badge.key];
  return <Coin icon={icon} metal={badge.earnedAt ? metal : null} size={size} />;
}
