import type { ComboboxItem } from '@mantine/core';
import { languageNames, languages } from '@yieldband/shared/formatting';

export const LANGUAGE_OPTIONS = languages.map((value) => ({ value, label: languageNames[value] }));

/** Includes `current`, which the browser may know under another name or, like UTC, not list. */
export function listTimeZoneOptions(current: string): ComboboxItem[] {
  const names = new Set([current, 'UTC', ...Intl.supportedValuesOf('timeZone')]);
  return [...names].sort().map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}

export function listCurrencyOptions(current: string, locale: string): ComboboxItem[] {
  const displayNames = new Intl.DisplayNames(locale, { type: 'currency' });
  const codes = new Set([current, ...Intl.supportedValuesOf('currency')]);
  return [...codes]
    .sort()
    .map((value) => ({ value, label: `${value} · ${displayNames.of(value)}` }));
}
