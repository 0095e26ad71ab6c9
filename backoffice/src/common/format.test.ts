import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFormat } from './format';

const format = createFormat('en-GB', 'America/Santiago', 'CLP');

beforeEach(() => vi.setSystemTime('2027-01-11T01:30:00Z'));
afterEach(() => vi.useRealTimers());

test("today is the date in the company's time zone", () => {
  expect(format.getToday()).toBe('2027-01-10');
});

test("a timestamp is shown in the company's time zone", () => {
  expect(format.dateTime('2027-01-11T01:30:00.000Z')).toBe('10 Jan 2027, 22:30');
});

test('a plain date is not shifted by the time zone', () => {
  expect(format.date('2027-01-10')).toBe('10 Jan 2027');
});

test.each([
  ['2026-12-28', '2027-01-10', '28 Dec – 10 Jan'],
  ['2027-01-10', '2027-01-10', '10 Jan'],
  ['2026-03-09', '2026-03-15', '9 Mar – 15 Mar 2026'],
  ['2026-01-05', '2027-01-10', '5 Jan 2026 – 10 Jan 2027'],
])('the range from %s to %s reads "%s"', (dateFrom, dateTo, expected) => {
  expect(format.dateRange(dateFrom, dateTo)).toBe(expected);
});

test("only the company's currency is shown by its symbol", () => {
  const amounts = ['CLP', 'USD'].map((currency) => format.money('12.5', currency));

  expect(amounts).toEqual(['$12.50', 'USD\u00a012.50']);
});

test.each([
  [27_000, '7:30'],
  [3590, '1:00'],
  [-300, '-0:05'],
])('%i seconds read "%s"', (seconds, expected) => {
  expect(format.hours(seconds)).toBe(expected);
});
