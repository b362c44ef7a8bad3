import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Identified, PagedQuery } from '@/api/queryHooks';
import { useUserId } from '@/store/session';
import { useTheme } from '@/theme/useTheme';
import { Button } from '../Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryFallback } from './QueryBoundary';
import { usePullToRefresh } from './usePullToRefresh';

const SKELETON_COUNT = 6;

type ColumnCount = 1 | 2;

/** Cells carry the gutters, so that the list's header can span the screen. */
function Cell({
  index,
  columnCount,
  children,
}: {
  index: number;
  columnCount: ColumnCount;
  children: ReactNode;
}): ReactElement {
  const gridPadding = index % 2 === 0 ? 'pl-4 pr-1.5' : 'pl-1.5 pr-4';
  return <View className={clsx('pt-3', columnCount === 1 ? 'px-4' : gridPadding)}>{children}</View>;
}

function ListSkeleton({
  columnCount,
  children,
}: {
  columnCount: ColumnCount;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="flex-row flex-wrap">
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <View key={index} className={columnCount === 1 ? 'w-full' : 'w-1/2'}>
          <Cell index={index} columnCount={columnCount}>
            {children}
          </Cell>
        </View>
      ))}
    </View>
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.isFetchingNextPage)
    return <ActivityIndicator className="py-4" color={colors.textMuted} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <Button variant="text" label={t('actions.retry')} onPress={() => void query.fetchNextPage()} />
  );
}

interface PaginatedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  /** The shape of one item. */
  skeleton: ReactNode;
  empty: EmptyStateProps;
  header?: ReactElement;
  columnCount?: ColumnCount;
  onScroll?: ScrollViewProps['onScroll'];
}

/**
 * A virtualized list with its loading, empty, error and offline states. Rows are recycled, so an
 * item's component must keep no state that belongs to one item.
 */
export function PaginatedList<Item extends Identified>({
  query,
  renderItem,
  skeleton,
  empty,
  header,
  columnCount = 1,
  onScroll,
}: PaginatedListProps<Item>): ReactElement {
  const insets = useSafeAreaInsets();
  const userId = useUserId();
  const refreshControl = usePullToRefresh();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      void query.fetchNextPage();
  }

  return (
    <FlashList
      // An account change empties the data. A list that was off screen has measured its rows as
      // 0 high, and would render none of the new ones.
      key={userId}
      ref={listRef}
      data={query.data}
      keyExtractor={item => String(item.id)}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <Cell index={index} columnCount={columnCount}>
          {renderItem(item, index)}
        </Cell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        query.data ? (
          <EmptyState {...empty} />
        ) : (
          <QueryFallback
            query={query}
            skeleton={<ListSkeleton columnCount={columnCount}>{skeleton}</ListSkeleton>}
          />
        )
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      refreshControl={refreshControl}
      // By default an item added at the top would arrive above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    />
  );
}
