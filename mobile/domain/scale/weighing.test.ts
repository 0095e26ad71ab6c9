import { INITIAL_LOAD } from './load';
import { evaluateWeighing } from './weighing';

const KILOGRAMS = { massUnit: 'kg', decimals: 2 };
const TARE = { value: '0.50', unit: 'kg' };

function createReading(value, unit = 'kg', isNet = false) {
  return { status: 'stable', weight: { value, unit }, isNet };
}

function weigh(overrides, options = KILOGRAMS) {
  const scale = {
    deviceId: 'scale',
    reading: createReading('20.50'),
    tare: null,
    load: INITIAL_LOAD,
  };
  return evaluateWeighing({ ...scale, ...overrides }, options);
}

test('the quantity is gross minus tare', () => {
  expect(weigh({ tare: TARE }).measurement).toMatchObject({
    quantity: '20.00',
    grossWeight: '20.500',
    tare: '0.500',
  });
});

test("the container tare replaces the scale's tare", () => {
  const { measurement } = weigh({ tare: TARE }, { ...KILOGRAMS, containerTare: '2' });
  expect(measurement.quantity).toBe('18.50');
});

test.each([
  ['45.20', 'lb', 'kg', '20.502'],
  ['24', 'oz', 'lb', '1.500'],
  ['1004.5', 'g', 'kg', '1.005'],
])('%s %s in %s is %s', (value, unit, massUnit, expected) => {
  const { measurement } = weigh({ reading: createReading(value, unit) }, { massUnit, decimals: 3 });
  expect(measurement.quantity).toBe(expected);
});

test('the quantity is rounded once, after subtracting the tare', () => {
  const scale = { reading: createReading('10.005'), tare: { value: '0.004', unit: 'kg' } };
  expect(weigh(scale).measurement.quantity).toBe('10.00');
});

test('a net weight is accepted when the app holds no tare', () => {
  expect(weigh({ reading: createReading('20.00', 'kg', true) }).status).toBe('stable');
});

test.each([
  ['disconnected', { deviceId: null }],
  ['stale', { reading: { status: 'stale' } }],
  ['overload', { reading: { status: 'overload' } }],
  ['negative', { reading: { status: 'underload' } }],
  ['negative', { reading: createReading('-0.50') }],
  ['empty', { reading: createReading('0.50'), tare: TARE }],
  ['doubleTare', { reading: createReading('20.00', 'kg', true), tare: TARE }],
  ['alreadyRecorded', { load: { ...INITIAL_LOAD, isRecorded: true } }],
])('refuses as %s: %j', (status, overrides) => {
  expect(weigh(overrides)).toEqual({ status, measurement: null });
});
