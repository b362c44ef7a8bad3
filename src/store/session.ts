import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import type { TokenStorage } from '@/services/tokenStorage';

export interface Session {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

interface SessionState {
  session: Session | null;
  /** The server ended the session, as opposed to the member signing out. */
  hasExpired: boolean;
}

const INSTALLATION_KEY = 'isInstalled';

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}

/** Null for a guest. */
export function useUserId(): string | null {
  return useSessionStore(state => state.session?.userId ?? null);
}

export async function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  useSessionStore.setState({ session, hasExpired: false });
  await tokenStorage.save(JSON.stringify(session));
}

export async function clearSession(
  tokenStorage: TokenStorage,
  { hasExpired } = { hasExpired: false }
): Promise<void> {
  useSessionStore.setState({ session: null, hasExpired });
  await tokenStorage.clear();
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // The iOS Keychain outlives an uninstall and AsyncStorage does not, which reveals a reinstall.
  if (!(await AsyncStorage.getItem(INSTALLATION_KEY))) {
    await tokenStorage.clear();
    await AsyncStorage.setItem(INSTALLATION_KEY, 'true');
  }
  const stored = await tokenStorage.load();
  useSessionStore.setState({
    session: stored ? (JSON.parse(stored) as Session) : null,
    hasExpired: false,
  });
}
