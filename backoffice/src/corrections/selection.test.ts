import { expect, test } from 'vitest';

import { selectEntries } from './selection';

const counted = { id: 'counted', status: 'active', isExcluded: false } as const;
const excluded = { id: 'excluded', status: 'voided', isExcluded: true } as const;
const voided = { id: 'voided', status: 'voided', isExcluded: false } as const;

test('a selection separates counted from excluded entries, and omits voided ones', () => {
  expect(selectEntries([counted, excluded, voided])).toEqual({
    countedIds: ['counted'],
    excludedIds: ['excluded'],
  });
});

test('clearing one page keeps what is selected on another', () => {
  const selection = { countedIds: ['counted', 'on-another-page'], excludedIds: [] };

  expect(selectEntries([], [counted], selection).countedIds).toEqual(['on-another-page']);
});
