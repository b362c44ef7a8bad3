import AsyncStorage from '@react-native-async-storage/async-storage';
import { useCallback } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useUserId } from './session';

/** Values by key, by user id. */
type AccountValues = Record<string, Record<string, unknown> | undefined>;

export const useAccountValuesStore = create<AccountValues>()(
  persist(() => ({}), {
    name: 'accountValues',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: stored => (stored as AccountValues | undefined) ?? {},
  })
);

/**
 * A JSON value, such as a draft, that this device keeps for the signed-in member until they sign
 * out. Wrap each `key` in one hook of the feature that owns it, so that its type is stated once.
 */
export function useAccountValue<Value>(
  key: string
): [Value | undefined, (value: Value | undefined) => void] {
  const userId = useUserId();
  const value = useAccountValuesStore(state => (userId ? state[userId]?.[key] : undefined));
  const setValue = useCallback(
    (newValue: Value | undefined) => {
      if (userId)
        useAccountValuesStore.setState(state => ({
          [userId]: { ...state[userId], [key]: newValue },
        }));
    },
    [userId, key]
  );
  return [value as Value | undefined, setValue];
}

export function clearAccountValues(userId: string): void {
  useAccountValuesStore.setState({ [userId]: undefined });
}
