import type { ResourceLanguage } from 'i18next';

const files = import.meta.glob<ResourceLanguage>('./translations/*/*.json', {
  eager: true,
  import: 'default',
});

/** The content of translations/<language>/<namespace>.json, by language and namespace. */
export const resources: Record<string, ResourceLanguage> = {};

for (const [path, translations] of Object.entries(files)) {
  const [language = '', namespace = ''] = path.replace('.json', '').split('/').slice(-2);
  resources[language] = { ...resources[language], [namespace]: translations };
}
