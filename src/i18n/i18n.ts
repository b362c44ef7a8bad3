// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from './resources';

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'vi',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

export function getLanguage(): Language {
  return i18n.language === 'en' ? 'en' : 'vi';
}
