import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api/apiClient';
import { useAccount } from '@/features/auth/api/hooks';
import { getLanguage, type Language } from '@/i18n/i18n';

/** Tells the server the app's language, in which it then writes emails. */
export function useLocaleSync(): void {
  // Renders again when the language changes.
  useTranslation();
  const api = useApi();
  const language = getLanguage();
  const serverLocale = useAccount().data?.locale;
  const { mutate: saveLocale } = useMutation({
    mutationFn: (locale: Language) => api.put('/me/locale', { body: { locale } }),
    meta: { showsOwnError: true },
  });

  useEffect(() => {
    if (serverLocale && serverLocale !== language) saveLocale(language);
  }, [serverLocale, language, saveLocale]);
}
