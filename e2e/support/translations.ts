import { readFileSync } from 'node:fs';

import { createInstance } from 'i18next';

import { resolveFromRoot } from '../../dev/tooling/paths';

export type TranslationValues = Record<string, string | number>;

/** Translates a `namespace:key` with an app's own files, so one spec runs in every language. */
export function translate(
  appDirectory: 'mobile' | 'backoffice/src',
  language: string,
  key: string,
  values: TranslationValues = {},
): string {
  const [namespace] = key.split(':');
  const file = resolveFromRoot(`${appDirectory}/i18n/translations/${language}/${namespace}.json`);
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { [namespace]: JSON.parse(readFileSync(file, 'utf8')) } },
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  return i18n.t(key, values);
}
