import { findDuplicateQuestion, findRangeQuestion } from './rules';

const TASK = { minimumQuantity: '5', maximumQuantity: '25', duplicateWindowSeconds: 30 };
const CAPTURED_AT = '2027-01-10T12:00:00.000Z';

test.each([
  ['4.99', true],
  ['5', false],
  ['25', false],
  ['25.01', true],
])('in a range of 5 to 25, %s needs confirmation: %s', (quantity, isAsked) => {
  expect(findRangeQuestion(quantity, TASK) !== null).toBe(isAsked);
});

test.each([
  [29_999, true],
  [30_000, false],
  [-10_000, true],
  [-3_600_000, false],
])(
  'an entry %i ms after the previous one needs confirmation: %s',
  (elapsedMilliseconds, isAsked) => {
    const previousEntries = [{ workerName: 'Rosa', capturedAt: CAPTURED_AT }];
    const now = Date.parse(CAPTURED_AT) + elapsedMilliseconds;

    expect(findDuplicateQuestion(previousEntries, TASK, now) !== null).toBe(isAsked);
  },
);
