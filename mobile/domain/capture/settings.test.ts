import { carrySettings, getWeighingOptions } from './settings';

const BOX = { id: 'box', isWeight: false, massUnit: null, decimals: 0 };
const KILOGRAM = { id: 'kg', isWeight: true, massUnit: 'kg', decimals: 2 };
const FIXED_SETTINGS = { mode: 'fixed', fixedQuantity: '4', containerCount: 1 };

function createSession(taskId, unit, task = {}) {
  return { taskId, unit, task: { captureMode: 'quantity', fixedQuantity: null, ...task } };
}

const cherries = createSession('cherries', BOX);
const blueberries = createSession('blueberries', KILOGRAM, { containerTare: '0.35' });

test('another task of the same unit keeps the fixed quantity', () => {
  expect(carrySettings(FIXED_SETTINGS, cherries, createSession('plums', BOX))).toEqual(
    FIXED_SETTINGS,
  );
});

test("another task's own fixed quantity replaces the current one", () => {
  const plums = createSession('plums', BOX, { fixedQuantity: '2.000' });

  expect(carrySettings(FIXED_SETTINGS, cherries, plums).fixedQuantity).toBe('2');
});

test('a fixed quantity does not carry over to another unit', () => {
  expect(carrySettings(FIXED_SETTINGS, cherries, blueberries).mode).toBe('quantity');
});

test('the weigh mode does not carry over to a unit that is not a weight', () => {
  const settings = { ...FIXED_SETTINGS, mode: 'weigh' };

  expect(carrySettings(settings, blueberries, cherries).mode).toBe('quantity');
});

test("the tare is the container count times the container's tare", () => {
  expect(getWeighingOptions(blueberries, { containerCount: 3 }).containerTare).toBe('1.05');
});
