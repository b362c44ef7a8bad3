import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '@/theme/colors';
import type { IconButtonVariant } from '../IconButton';
import { getVisibleData, QueryFallback } from '../states/QueryBoundary';
import { PhotoSkeleton, RowSkeleton } from '../states/Skeleton';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';

const COLLAPSE_OFFSET = 140;

interface HeroScreenProps<Data> {
  query: UseQueryResult<Data>;
  getTitle: (data: Data) => string;
  renderActions?: (data: Data, buttonVariant: IconButtonVariant) => ReactNode;
  /** Renders a list or scroll view that starts with `Hero` and reports to `onScroll`. */
  children: (data: Data, onScroll: ScrollViewProps['onScroll']) => ReactNode;
}

function HeroSkeleton(): ReactElement {
  return (
    <View className="gap-3 px-4">
      <PhotoSkeleton aspectClassName="aspect-[4/3]" />
      <RowSkeleton />
      <RowSkeleton />
    </View>
  );
}

/** A detail screen whose photo runs under the status bar. Its header turns solid on scroll. */
export function HeroScreen<Data>({
  query,
  getTitle,
  renderActions,
  children,
}: HeroScreenProps<Data>): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const data = getVisibleData(query);

  if (data === undefined) {
    return (
      <Screen>
        <Header />
        <QueryFallback query={query} skeleton={<HeroSkeleton />} />
      </Screen>
    );
  }

  const buttonVariant = isCollapsed ? 'plain' : 'overlay';
  return (
    <View className="flex-1 bg-background">
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <View
        pointerEvents="box-none"
        className={clsx(
          'absolute inset-x-0 top-0 z-10',
          isCollapsed && 'border-b border-border bg-background'
        )}
        style={{ paddingTop: insets.top }}
      >
        <OfflineBanner />
        <Header title={isCollapsed ? getTitle(data) : undefined} buttonVariant={buttonVariant}>
          {renderActions?.(data, buttonVariant)}
        </Header>
      </View>
      {children(data, event => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET))}
    </View>
  );
}

/** The photo at the top of a `HeroScreen`, and the rounded panel that overlaps it. */
export function Hero({ photo, children }: { photo: ReactNode; children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View>
      {photo}
      <LinearGradient
        colors={gradients.scrim}
        style={{
          position: 'absolute',
          width: '100%',
          height: insets.top + 64,
          pointerEvents: 'none',
        }}
      />
      <View className="-mt-5 gap-5 rounded-t-panel bg-background px-4 pt-4">{children}</View>
    </View>
  );
}
