import * as SecureStore from 'expo-secure-store';
import type { TokenStorage } from '../tokenStorage';

const KEY = 'session';
// A token refresh can complete just after the phone is locked.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceTokenStorage: TokenStorage = {
  load: () => SecureStore.getItemAsync(KEY, options),
  save: value => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
