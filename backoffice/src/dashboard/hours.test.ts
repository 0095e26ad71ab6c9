import { expect, test } from 'vitest';

import { listHours } from './hours';

test('hours without entries are filled in', () => {
  const hours = listHours(['2027-01-10T06:00:00.000Z', '2027-01-10T16:00:00.000Z']);

  expect(hours.map((hour) => new Date(hour).getUTCHours())).toEqual([
    6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16,
  ]);
});

test('a single hour is extended to eight', () => {
  expect(listHours(['2027-01-10T06:30:00.000Z']).at(-1)).toBe('2027-01-10T13:30:00.000Z');
});
