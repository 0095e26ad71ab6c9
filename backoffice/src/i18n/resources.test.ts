import { describe, expect, test } from 'vitest';

import { resources } from './resources';

function flatten(value, prefix = '') {
  if (typeof value === 'string') return [[prefix, value]];
  return Object.entries(value).flatMap(([key, child]) => flatten(child, `${prefix}/${key}`));
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flatten(resources[language]).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

describe.each(['es', 'pt'])('the %s translation', (language) => {
  test('has the keys and placeholders of the English one', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });
});
