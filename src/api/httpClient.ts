import { type AxiosInstance, type AxiosRequestConfig, create } from 'axios';
import type { TokenStorage } from '@/services/tokenStorage';
import { clearSession, getSession, saveSession, type Session } from '@/store/session';
import { ApiError, hasErrorCode, toApiError } from './ApiError';
import { syncServerClock } from './serverClock';

const REQUEST_TIMEOUT_MS = 15_000;

type SendRequest = <Body>(config: AxiosRequestConfig) => Promise<Body>;

async function sendWithToken<Body>(
  http: AxiosInstance,
  { timeout = REQUEST_TIMEOUT_MS, ...config }: AxiosRequestConfig,
  accessToken?: string
): Promise<Body> {
  // Not the `timeout` of axios: Android reports its expiry as a network error.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), timeout);
  try {
    const Authorization = accessToken && `Bearer ${accessToken}`;
    const response = await http.request<Body>({
      ...config,
      headers: { ...config.headers, Authorization },
      signal: abortController.signal,
    });
    const serverTimeMs = Number(response.headers['x-server-time']);
    if (serverTimeMs) syncServerClock(serverTimeMs);
    return response.data;
  } catch (error) {
    if (abortController.signal.aborted)
      throw new ApiError('timeout', `No response to ${config.url} within ${timeout} ms.`);
    throw toApiError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Sends requests with the session's token. A 401 causes one refresh and one more attempt. */
export function createHttpClient(baseURL: string, tokenStorage: TokenStorage): SendRequest {
  const http = create({ baseURL });
  let pendingRefresh: Promise<void> | null = null;

  async function refreshSession({ refreshToken }: Session): Promise<void> {
    // The member may sign out while the request is in flight.
    const isCurrent = (): boolean => getSession()?.refreshToken === refreshToken;
    try {
      const session = await sendWithToken<Session>(http, {
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken },
      });
      if (isCurrent()) await saveSession(tokenStorage, session);
    } catch (error) {
      // Only the server's refusal ends a session, never a network error.
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      if (isCurrent()) await clearSession(tokenStorage, { hasExpired: true });
    } finally {
      pendingRefresh = null;
    }
  }

  return async config => {
    const session = getSession();
    try {
      return await sendWithToken(http, config, session?.accessToken);
    } catch (error) {
      if (!session || !hasErrorCode(error, 'unauthorized')) throw error;
      // Concurrent 401s share one refresh. A late one finds the session already replaced.
      if (getSession() === session) await (pendingRefresh ??= refreshSession(session));

      const refreshed = getSession();
      if (refreshed?.userId !== session.userId) throw error;
      return sendWithToken(http, config, refreshed.accessToken);
    }
  };
}
