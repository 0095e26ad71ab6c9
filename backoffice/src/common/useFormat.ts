import { useTranslation } from 'react-i18next';

import { getLocale } from '../i18n/i18n';
import { createFormat, type Format } from './format';
import { useAccount } from './useAccount';

// Every table cell may call useFormat, and constructing an Intl.DateTimeFormat is slow.
const formats = new Map<string, Format>();

function getFormat(language: string, timeZone: string, currency: string): Format {
  const key = `${language} ${timeZone} ${currency}`;
  const format = formats.get(key) ?? createFormat(getLocale(language), timeZone, currency);
  formats.set(key, format);
  return format;
}

/** Returns formatters for the current language and the company's time zone and currency. */
export function useFormat(): Format {
  const { i18n } = useTranslation();
  const { timeZone, currency } = useAccount().company;
  return getFormat(i18n.language, timeZone, currency);
}
