import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Page } from './types';

export interface Identified {
  id: string | number;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

type PagedQueryOptions = { enabled?: boolean; staleTime?: number };

/** Like `useQuery`, but a screen without focus neither refetches nor renders. */
export function useApiQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

/** An item whose sort key changed between two requests is on both pages, and is kept once. */
function flattenPages<Item extends Identified>({ pages }: InfiniteData<Page<Item>>): Item[] {
  const items = pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id, item])).values()];
}

export function usePagedQuery<Item extends Identified>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
  options?: PagedQueryOptions
): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    // The first parameter is null because the persisted cache is JSON.
    initialPageParam: null as string | null,
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    subscribed: useIsFocused(),
  });
}
