import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Screens without a form or a sheet of their own, where a celebration interrupts nothing. */
const CELEBRATION_ROUTE_NAMES: string[] = [
  'Contests',
  'Rank',
  'RankTitles',
  'Rewards',
  'Missions',
  'WalletHistory',
];

export function useCanCelebrate(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => undefined),
    [container]
  );
  return useSyncExternalStore(subscribe, () =>
    CELEBRATION_ROUTE_NAMES.includes(container?.getCurrentRoute()?.name ?? '')
  );
}
