import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getSession, useSessionStore } from '@/store/session';

const STORAGE_KEY = 'queryCache';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 60;
const SAVE_DELAY_MS = 1000;

/** Staff lists hold other members' contact details, so they never reach the disk. */
function shouldPersistQuery({ queryKey, state }: Query): boolean {
  return state.data !== undefined && queryKey[0] !== 'staff';
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Bounds the stored cache to the first page of the most recent queries. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT)
    .map(({ queryKey, queryHash, state }) => ({
      queryKey,
      queryHash,
      // The data of a failed refetch is still what an offline start shows.
      state: {
        ...state,
        data: keepFirstPage(state.data),
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: STORAGE_KEY,
  serialize: serializeCache,
  // This throttle cannot be cancelled, so `startSaving` has its own.
  throttleTime: 0,
});

/** A cache stored for another account or app version is discarded. */
function getCacheOwner(): string {
  return `${getSession()?.userId ?? 'guest'}@${Constants.expoConfig?.version}`;
}

export async function restoreCache(queryClient: QueryClient): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheOwner(),
    maxAge: MAX_AGE_MS,
  });
}

function saveCache(queryClient: QueryClient): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: getCacheOwner(),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
}

/** Returns a function that stops saving, and cancels a save that is still scheduled. */
function startSaving(queryClient: QueryClient): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type !== 'updated' && type !== 'removed') return;
    timer ??= setTimeout(() => {
      timer = undefined;
      void saveCache(queryClient);
    }, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Saves the cache as it changes, and empties it when the account changes. */
export function subscribeToCache(queryClient: QueryClient): () => void {
  let stopSaving = startSaving(queryClient);

  const stopWatchingSession = useSessionStore.subscribe((state, previousState) => {
    if (state.session?.userId === previousState.session?.userId) return;
    stopSaving();
    void queryClient.resetQueries();
    void AsyncStorage.removeItem(STORAGE_KEY);
    stopSaving = startSaving(queryClient);
  });

  return () => {
    stopWatchingSession();
    stopSaving();
  };
}
