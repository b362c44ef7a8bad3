import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { getSession, useSessionStore } from '@/store/session';

const STORAGE_KEY = 'queryCache';
const MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_QUERY_COUNT = 60;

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

/** A cache stored for another account or app version is discarded. */
function getCacheOwner(): string {
  return `${getSession()?.userId ?? 'guest'}@${Constants.expoConfig?.version}`;
}

export async function restoreCache(queryClient: QueryClient): Promise<void> {
  const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: STORAGE_KEY });
  await persistQueryClientRestore({
    queryClient,
    persister,
    buster: getCacheOwner(),
    maxAge: MAX_AGE_MS,
  });
}

/** Returns a function that stops saving, a write that is still throttled included. */
function startSaving(queryClient: QueryClient): () => void {
  let isStopped = false;
  const setItem = async (key: string, value: string): Promise<void> => {
    if (!isStopped) await AsyncStorage.setItem(key, value);
  };
  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister: createAsyncStoragePersister({
      storage: { ...AsyncStorage, setItem },
      key: STORAGE_KEY,
      serialize: serializeCache,
    }),
    buster: getCacheOwner(),
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });
  return () => {
    isStopped = true;
    unsubscribe();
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
