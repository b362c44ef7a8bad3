import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { isTransientError } from './ApiError';

/** Tells TanStack Query when the server is reachable and when the app is in the foreground. */
export function subscribeToConnectivity(apiUrl: string): () => void {
  // "Online" means that our server answers. The default would probe a Google host.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  const stopWatchingNetwork = addEventListener(({ isConnected, isInternetReachable }) => {
    // Reachability is null while a probe is in flight, so the last result stands until it ends.
    if (isConnected === false) onlineManager.setOnline(false);
    else if (typeof isInternetReachable === 'boolean') onlineManager.setOnline(isInternetReachable);
  });
  const appStateSubscription = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    // iOS delivers no network changes to an app in the background.
    if (state === 'active') void refresh();
  });

  return () => {
    stopWatchingNetwork();
    appStateSubscription.remove();
  };
}

/** The periodic probe would notice an unreachable server only up to a minute later. */
export function recheckConnectionAfter(error: unknown): void {
  if (isTransientError(error)) void refresh();
}

const subscribeToOnlineState = (onChange: () => void): (() => void) =>
  onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
