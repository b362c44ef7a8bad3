import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import type { Metal } from '@/theme/colors';
import { Coin } from './Coin';

const podiumMetals: Metal[] = ['gold', 'silver', 'bronze'];

/** `rank` starts at 1. */
export function RankCoin({ rank, size = 32 }: { rank: number; size?: number }): ReactElement {
  return <Coin icon={Trophy} metal={podiumMetals[rank - 1] ?? 'lime'} size={size} />;
}
