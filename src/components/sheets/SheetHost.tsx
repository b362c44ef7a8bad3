import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useEffect, useId } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

/** In opening order. */
const useOpenSheetsStore = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Registers the calling sheet while `isVisible`. Returns whether no later sheet covers it. */
export function useIsTopSheet(isVisible: boolean): boolean {
  const id = useId();
  useEffect(() => {
    if (!isVisible) return;
    const { setState } = useOpenSheetsStore;
    setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => setState(({ ids }) => ({ ids: ids.filter(openId => openId !== id) }));
  }, [id, isVisible]);
  return useOpenSheetsStore(({ ids }) => isVisible && !ids.slice(0, -1).includes(id));
}

/** Renders sheets above `children`. Android has no modal views, so TalkBack needs these hidden. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useOpenSheetsStore(({ ids }) => ids.length > 0);
  return (
    <PortalProvider>
      <View
        // Otherwise each change would flatten or unflatten this view, and reattach every screen.
        collapsable={false}
        importantForAccessibility={hasOpenSheet ? 'no-hide-descendants' : 'auto'}
        className="flex-1"
      >
        {children}
      </View>
    </PortalProvider>
  );
}
