import { expect, test } from 'vitest';

import { suggestPeriodDates } from './period-dates';

test('the first period is the current week', () => {
  expect(suggestPeriodDates(undefined, '2027-01-10')).toEqual({
    dateFrom: '2027-01-04',
    dateTo: '2027-01-10',
  });
});

test.each([
  ['a fortnight', '2027-01-04', '2027-01-17', '2027-01-18', '2027-01-31'],
  ['a month', '2027-01-01', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['the first half of a month', '2027-01-01', '2027-01-15', '2027-01-16', '2027-01-31'],
  ['the second half of a month', '2027-02-16', '2027-02-28', '2027-03-01', '2027-03-15'],
])('the period after %s keeps its rhythm', (_, previousFrom, previousTo, dateFrom, dateTo) => {
  const previous = { dateFrom: previousFrom, dateTo: previousTo };

  expect(suggestPeriodDates(previous, '2027-01-10')).toEqual({ dateFrom, dateTo });
});
