import { DAY_MILLISECONDS } from './dates';
import { advanceLifetime, getValidity, startLifetime } from './sign-in-lifetime';

const START_TIME = Date.parse('2027-01-10T08:00:00Z');

/** `days` are successive clock readings, counted from the sign-in. */
function getValidityAfter(days) {
  const times = days.map((day) => START_TIME + day * DAY_MILLISECONDS);
  return getValidity(times.reduce(advanceLifetime, startLifetime(START_TIME)));
}

test.each([
  [5.9, 'valid'],
  [6.1, 'lastDay'],
  [7, 'expired'],
  [400, 'expired'],
])('after %d days a sign-in is %s', (day, validity) => {
  expect(getValidityAfter([day])).toBe(validity);
});

test('turning the clock back does not revive an expired sign-in', () => {
  expect(getValidityAfter([8, 1])).toBe('expired');
});

test('time keeps counting after the clock was turned back', () => {
  expect(getValidityAfter([6, -30, -29])).toBe('expired');
});

test('correcting a clock that was reset by years does not expire the sign-in', () => {
  expect(getValidityAfter([1, -20_000, 2])).toBe('valid');
});
