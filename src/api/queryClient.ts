import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { hasErrorCode } from './ApiError';
import { recheckConnectionAfter } from './connectivity';

interface MutationOptions extends Record<string, unknown> {
  /** The screen shows the error itself, as a form does, so no toast appears. */
  showsOwnError?: boolean;
  /** The mutation changes no query, or updates the affected ones itself. */
  skipsInvalidation?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: MutationOptions;
  }
}

const STALE_TIME_MS = 30_000;

export function createQueryClient(showError: (error: unknown) => void): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // An unused query is what its screen shows offline, so it stays for the life of the process.
        gcTime: Infinity,
        // A timeout is shown at once: the member has already waited 15 seconds.
        retry: (failureCount, error) => failureCount < 1 && hasErrorCode(error, 'network_error'),
      },
      // A write fails while offline instead of waiting and running unexpectedly later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: recheckConnectionAfter }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) => {
        recheckConnectionAfter(error);
        if (!meta?.showsOwnError) showError(error);
      },
      // One write can change points, missions and several lists, and a refusal often means stale
      // data. Only the focused screen refetches now; the others do when they regain focus.
      onSettled: (_data, _error, _variables, _result, { meta }) => {
        if (!meta?.skipsInvalidation) void queryClient.invalidateQueries();
      },
    }),
  });
  return queryClient;
}
