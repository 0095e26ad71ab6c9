import { isInTimeRange, resolveTimeOfDay } from './time-range';

const getTime = (text) => new Date(text).getTime();
const nightShift = { from: getTime('2027-01-10T22:00'), to: getTime('2027-01-11T03:00') };

test('a range includes the whole of its last minute', () => {
  expect(isInTimeRange('2027-01-11T03:00:59', nightShift)).toBe(true);
  expect(isInTimeRange('2027-01-11T03:01:00', nightShift)).toBe(false);
});

test.each([
  ['23:30', '2027-01-10T23:30'],
  ['01:15', '2027-01-11T01:15'],
  ['21:00', '2027-01-10T21:00'],
])('%s in a session that spans midnight resolves to %s', (time, expected) => {
  expect(resolveTimeOfDay(new Date(`2027-01-10T${time}`), nightShift)).toBe(getTime(expected));
});
