// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import 'intl-pluralrules';

import { languages, type Language } from '@yieldband/shared/formatting';
import { createInstance, type i18n } from 'i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

const DEFAULT_LANGUAGE = 'en';

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Returns the first supported language in `languageTags`, or English. */
export function selectLanguage(languageTags: string[]): Language {
  const matches = languageTags.flatMap((tag) => languages.filter((code) => hasLanguage(tag, code)));
  return matches[0] ?? DEFAULT_LANGUAGE;
}

/** Adds the phone's region to `language`: es-CL writes 1,5 where es-MX writes 1.5. */
export function selectLocale(language: string, languageTags: string[]): string {
  return languageTags.find((tag) => hasLanguage(tag, language)) ?? language;
}

function hasLanguage(languageTag: string, language: string): boolean {
  return languageTag.split('-')[0] === language;
}
