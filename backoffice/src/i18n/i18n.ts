import { languages, type Language } from '@yieldband/shared/formatting';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

const LANGUAGE_STORAGE_KEY = 'language';

function getBrowserLanguage(): Language {
  return languages.find((language) => navigator.language.startsWith(language)) ?? 'en';
}

/** Returns the browser's regional variant of `language`: es-CL writes 1.234,5 and es-MX 1,234.5. */
export function getLocale(language: string): string {
  return navigator.languages.find((locale) => locale.startsWith(language)) ?? language;
}

export function chooseLanguage(language: Language): void {
  localStorage.setItem(LANGUAGE_STORAGE_KEY, language);
  void i18next.changeLanguage(language);
}

/** Switches to the company's `language`, unless the user chose one in this browser. */
export function applyDefaultLanguage(language: Language): void {
  if (localStorage.getItem(LANGUAGE_STORAGE_KEY) === null) void i18next.changeLanguage(language);
}

i18next.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});

void i18next.use(initReactI18next).init({
  resources,
  lng: localStorage.getItem(LANGUAGE_STORAGE_KEY) ?? getBrowserLanguage(),
  supportedLngs: languages,
  fallbackLng: 'en',
  defaultNS: 'common',
  // React escapes interpolated values.
  interpolation: { escapeValue: false },
});

// `{{count, number}}` uses the same regional format as every other figure on the page.
i18next.services.formatter?.add('number', (value: number, language = 'en') =>
  value.toLocaleString(getLocale(language)),
);
