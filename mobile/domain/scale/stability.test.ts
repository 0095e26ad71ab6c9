import { createStabilityFilter } from './stability';

const FRAME = { kind: 'weight', value: '20.50', unit: 'kg', isStable: null, isNet: null };

function getLastReading(frameOverrides, intervalMilliseconds = 100) {
  const toReading = createStabilityFilter('lb');
  return frameOverrides
    .map((overrides, index) => toReading({ ...FRAME, ...overrides }, index * intervalMilliseconds))
    .at(-1);
}

test('three identical frames within 2 s are stable', () => {
  expect(getLastReading([{}, {}, {}], 1000).status).toBe('stable');
});

test('two frames are not stable, even when the scale flags them stable', () => {
  expect(getLastReading([{ isStable: true }, { isStable: true }]).status).toBe('unstable');
});

test('three identical frames over more than 2 s are stale', () => {
  expect(getLastReading([{}, {}, {}], 1001).status).toBe('stale');
});

test.each([
  ['a different weight', { value: '20.55' }],
  ['a different unit', { unit: 'lb' }],
  ['a frame flagged unstable', { isStable: false }],
  ['an overload', { kind: 'overload' }],
  ['an unreadable frame', { kind: 'error' }],
])('%s restarts the count', (_, overrides) => {
  expect(getLastReading([{}, {}, overrides, {}, {}]).status).toBe('unstable');
});

test("a frame without a unit takes the paired scale's unit", () => {
  expect(getLastReading([{ unit: null }]).weight).toEqual({ value: '20.50', unit: 'lb' });
});

test('a frame without a unit keeps the unit that the scale last stated', () => {
  const reading = getLastReading([{ unit: 'g' }, { unit: null, isStable: false }]);

  expect(reading.weight).toEqual({ value: '20.50', unit: 'g' });
});
