import { recordLoad, trackLoad } from './load';

const toMass = (value) => ({ value, unit: 'kg' });
const createReading = (status, value) => ({ status, weight: toMass(value), isNet: false });
const RECORDED_LOAD = { id: 1, weight: toMass('20'), isRecorded: true };

function trackReadings(readings, load = RECORDED_LOAD, tare = null) {
  return readings.reduce((current, reading) => trackLoad(current, reading, tare), load);
}

test('a recorded load stays recorded when some of it is taken off', () => {
  expect(trackReadings([createReading('stable', '15')]).isRecorded).toBe(true);
});

test('leaning on a recorded load and letting go does not make it a new load', () => {
  const readings = [createReading('stable', '70'), createReading('stable', '20')];
  expect(trackReadings(readings).isRecorded).toBe(true);
});

test('leaning on a load during its save and letting go does not make it a new load', () => {
  const load = { id: 1, weight: toMass('70'), isRecorded: false };
  const scale = { load, reading: createReading('stable', '70'), tare: null };

  const recordedLoad = recordLoad(scale, { grossWeight: toMass('20'), loadId: 1 });

  expect(trackReadings([createReading('stable', '20')], recordedLoad).isRecorded).toBe(true);
});

test('a recorded load stays recorded through a gap in the readings', () => {
  expect(trackReadings([{ status: 'stale' }, createReading('stable', '20')]).isRecorded).toBe(true);
});

test('a quick swap that never settles at zero gives a new load', () => {
  const readings = [createReading('unstable', '3'), createReading('stable', '20')];
  expect(trackReadings(readings)).toMatchObject({ id: 2, isRecorded: false });
});

test('emptying a tared bin that stays on the scale gives a new load', () => {
  const load = { ...RECORDED_LOAD, weight: toMass('50') };
  expect(trackReadings([createReading('stable', '40')], load, toMass('40')).isRecorded).toBe(false);
});
