import { resources } from './resources';

/** Lists each key with the sorted names of the variables that its text interpolates. */
function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) => {
    if (typeof value !== 'string') return listKeys(value, `${prefix}${key}.`);
    const variableNames = [...value.matchAll(/{{(\w+)/g)].map(([, name]) => name);
    return [`${prefix}${key}(${[...new Set(variableNames)].sort()})`];
  });
}

test.each(['es', 'pt'])('%s has the same keys and variables as English', (language) => {
  expect(listKeys(resources[language]).sort()).toEqual(listKeys(resources.en).sort());
});
