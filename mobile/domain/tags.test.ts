import { createRepeatFilter, getLinkRefusal, getNextWorker } from './tags';

test.each([
  ['nfc', '08A1B2C3', 'randomUid'],
  ['nfc', '04A1B2C3', null],
  ['nfc', '08A1B2C3D4E5F6', null],
  ['qr', '08A1B2C3', null],
  ['qr', '', 'invalidCard'],
])('the refusal of %s tag %j is %s', (kind, value, expected) => {
  expect(getLinkRefusal({ kind, value })).toBe(expected);
});

describe('the next worker', () => {
  const [ana, bruno, carla] = [null, 'contractor', null].map((contractorId, id) => ({
    id,
    contractorId,
  }));

  test('is in the same crew when one remains', () => {
    expect(getNextWorker([ana, bruno, carla], ana)).toBe(carla);
  });

  test('is a skipped one after the end of the list', () => {
    expect(getNextWorker([ana, bruno, carla], carla)).toBe(ana);
  });

  test('is in another crew when the crew is done', () => {
    expect(getNextWorker([ana, bruno], ana)).toBe(bruno);
  });

  test('is nobody after the last one', () => {
    expect(getNextWorker([ana], ana)).toBeNull();
  });
});

function filterSightings(sightings) {
  const isNew = createRepeatFilter(2000);
  return sightings.filter(([value, time]) => isNew(value, time)).map(([value]) => value);
}

test('a card held in view for longer than the interval counts once', () => {
  expect(filterSightings([0, 1500, 3000, 4500].map((time) => ['A', time]))).toEqual(['A']);
});

test('a card counts again after leaving the view', () => {
  expect(filterSightings([0, 2000].map((time) => ['A', time]))).toEqual(['A', 'A']);
});

test('two cards in view that are detected in turn count once each', () => {
  expect(filterSightings([...'ABAB'].map((value, index) => [value, index]))).toEqual(['A', 'B']);
});
