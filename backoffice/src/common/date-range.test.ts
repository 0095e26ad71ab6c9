import { expect, test } from 'vitest';

import { getMonth, listDates, parseDateRange } from './date-range';

const TODAY = '2027-01-10';

test('a valid range is kept', () => {
  const range = { dateFrom: '2026-11-01', dateTo: '2026-11-01' };
  expect(parseDateRange(range, TODAY)).toEqual(range);
});

test.each([
  {},
  { dateFrom: '2026-11-01' },
  { dateFrom: '2026-11-02', dateTo: '2026-11-01' },
  { dateFrom: '2026-02-30', dateTo: '2026-11-01' },
  { dateFrom: 'Invalid Date', dateTo: 'Invalid Date' },
])('%j falls back to the last 14 days', (range) => {
  expect(parseDateRange(range, TODAY)).toEqual({ dateFrom: '2026-12-28', dateTo: TODAY });
});

test('the month before 31 March is the whole of February', () => {
  expect(getMonth('2027-03-31', -1)).toEqual({ dateFrom: '2027-02-01', dateTo: '2027-02-28' });
});

test('a list that exceeds maximumCount keeps the latest dates', () => {
  const range = { dateFrom: '2000-01-01', dateTo: '2027-01-01' };
  expect(listDates(range, 2)).toEqual(['2026-12-31', '2027-01-01']);
});
