import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { restoreCache, subscribeToCache } from '@/api/cachePersistence';
import { subscribeToConnectivity } from '@/api/connectivity';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import { useAccountValuesStore } from '@/store/accountValues';
import { usePreferencesStore } from '@/store/preferences';
import { restoreSession } from '@/store/session';
import { fontAssets } from '@/theme/typography';

void SplashScreen.preventAutoHideAsync();

/** Reads only local storage. Whatever cannot be read starts empty instead of blocking the app. */
async function restoreState({ tokenStorage }: Services, queryClient: QueryClient): Promise<void> {
  await Promise.allSettled([
    usePreferencesStore.persist.rehydrate(),
    useAccountValuesStore.persist.rehydrate(),
    restoreSession(tokenStorage).then(() => restoreCache(queryClient)),
  ]);
}

function useLanguagePreference(): void {
  const preference = usePreferencesStore(state => state.language);
  const deviceLanguage = useLocales()[0].languageCode === 'vi' ? 'vi' : 'en';
  const language = preference === 'system' ? deviceLanguage : preference;
  useEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}

/** Returns true, and hides the splash screen, once the first screen can render. */
export function useStartup(services: Services, queryClient: QueryClient): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [isRestored, setIsRestored] = useState(false);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);
  useLanguagePreference();

  useEffect(() => {
    void restoreState(services, queryClient).then(() => setIsRestored(true));
    return subscribeToConnectivity(services.apiUrl);
  }, [services, queryClient]);

  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return subscribeToCache(queryClient);
  }, [isReady, queryClient]);

  return isReady;
}
