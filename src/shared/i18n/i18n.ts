// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { resources } from './resources';

export type Language = keyof typeof resources;

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Maps a BCP 47 tag such as `ko-KR` to a supported language. */
export function resolveLanguage(languageTag: string): Language {
  return languageTag.startsWith('ko') ? 'ko' : 'en';
}

export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
