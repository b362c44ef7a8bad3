import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Language } from '@/i18n/i18n';

export type LanguagePreference = Language | 'system';

interface Preferences {
  language: LanguagePreference;
}

const defaultPreferences: Preferences = { language: 'system' };

/** Belongs to the device, so it survives sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist(() => defaultPreferences, {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: stored => ({ ...defaultPreferences, ...(stored as Preferences | undefined) }),
  })
);
