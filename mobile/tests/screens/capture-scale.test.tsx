import { act, screen } from '@testing-library/react-native';

import * as textModule from '../../components/common/Text';
import { advanceTime } from '../support/actions';
import { CapturePage, testOnAndroid } from '../support/capture';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

const ALREADY_SAVED = /This load is already saved/;

let phone, farm, office, scale, capture;

beforeEach(() => {
  phone = new TestPhone();
  farm = phone.farm;
  office = phone.server.office;
  scale = phone.services.scale;
  capture = new CapturePage(phone);
});

afterEach(() => jest.restoreAllMocks());

describe('the weight button', () => {
  async function weighFor(worker) {
    await capture.tapWristband(worker);
    await capture.press('Weigh');
  }

  test('acceptance check 4: 20.50 three times with a tare of 0.50 stores 20.00', async () => {
    scale.isStreaming = false;
    await capture.openWithScale({ tare: '0.50' });
    await weighFor(farm.rosa);

    await act(async () => scale.sendText('ST,GS,   20.50,kg\r\n'.repeat(3)));
    await capture.press('Save');

    expect(await phone.listEntries()).toMatchObject([
      {
        quantity: '20.000',
        source: 'scale',
        grossWeight: '20.500',
        tare: '0.500',
        scaleDeviceId: scale.id,
      },
    ]);
  });

  test('acceptance check 5: it is disabled for a task counted in boxes', async () => {
    await capture.open();

    await capture.tapWristband(farm.rosa);

    expect(screen.getByRole('button', { name: 'Weigh' })).toBeDisabled();
  });

  test("converts the scale's kilograms to a task's pounds", async () => {
    office.update('units', farm.weightTask.unitId, { name: 'lb', massUnit: 'lb' });
    await capture.openWithScale();
    await capture.setLoad('10.00');

    await weighFor(farm.rosa);

    expect(screen.getByLabelText('22.05 lb')).toBeOnTheScreen();
  });

  test.each([
    ['a negative weight', { load: '-1.20' }, /weight is negative/],
    ['an overload', { isOverloaded: true }, /Too heavy/],
  ])('refuses %s with the reason', async (_, scaleState, reason) => {
    await capture.openWithScale();
    await weighFor(farm.rosa);

    Object.assign(scale, scaleState);
    await advanceTime(1000);

    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('offers the keypad for the same worker after 5 s without a stable weight', async () => {
    Object.assign(scale, { load: '8.00', isStable: false });
    await capture.openWithScale();
    await weighFor(farm.rosa);

    await advanceTime(5000);
    await capture.press('No stable weight? Type it in');
    await capture.typeQuantity('8.5');
    await capture.press('Save');

    expect(await phone.listEntries()).toMatchObject([
      { workerId: farm.rosa.id, quantity: '8.500', source: 'manual', grossWeight: null },
    ]);
  });

  test('does not take one load twice', async () => {
    await capture.openWithScale();
    await capture.setLoad('20.50');
    await weighFor(farm.rosa);
    await capture.press('Save');

    await weighFor(farm.mateo);

    expect(screen.getByText(ALREADY_SAVED)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('does not take a load whose weight was typed while it was unstable', async () => {
    Object.assign(scale, { load: '8.50', isStable: false });
    await capture.openWithScale();
    await advanceTime(1000);
    await capture.record(farm.rosa, '8.5');

    scale.isStable = true;
    await advanceTime(1000);
    await weighFor(farm.mateo);

    expect(screen.getByText(ALREADY_SAVED)).toBeOnTheScreen();
  });

  test('does not take a load whose weight was typed while the scale was off', async () => {
    await capture.openWithScale();
    await act(async () => scale.setPoweredOn(false));
    await capture.record(farm.rosa, '8.5');

    scale.load = '8.50';
    scale.setPoweredOn(true);
    await advanceTime(6000);
    await weighFor(farm.mateo);

    expect(screen.getByText(ALREADY_SAVED)).toBeOnTheScreen();
  });

  test('takes the next load after a weight typed beside an empty tared bin', async () => {
    await capture.openWithScale({ tare: '40' });
    await capture.setLoad('40.02');
    await capture.record(farm.rosa, '8.5');

    await capture.setLoad('52.00');
    await weighFor(farm.mateo);

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('takes a load again after its typed weight is undone', async () => {
    await capture.openWithScale();
    await capture.setLoad('8.50');
    await capture.record(farm.rosa, '8.5');

    await capture.press('Undo');
    await weighFor(farm.mateo);

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('a typed weight and its Undo do not release a load that was saved before', async () => {
    await capture.openWithScale();
    await capture.setLoad('20.50');
    await weighFor(farm.rosa);
    await capture.press('Save');

    await capture.record(farm.mateo, '50');
    await capture.press('Undo');
    await weighFor(farm.mateo);

    expect(screen.getByText(ALREADY_SAVED)).toBeOnTheScreen();
  });

  test('a disconnect discards the reading', async () => {
    await capture.openWithScale();
    await capture.setLoad('20.50');
    await weighFor(farm.rosa);

    await act(async () => scale.setPoweredOn(false));

    expect(await screen.findByText('Scale disconnected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('with Bluetooth denied the badge says "Unavailable" and the keypad works', async () => {
    phone.services.permissions.statuses.bluetooth = 'denied';
    await capture.openWithScale();

    await capture.record(farm.rosa, '9.25');

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 9.25]]);
  });

  test('a scale streaming at 10 Hz renders only the weight readout again', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    Object.assign(scale, { isStreaming: false, isStable: false });
    await capture.openWithScale();
    await weighFor(farm.rosa);
    const loads = Array.from({ length: 10 }, (_, index) => `1${index}.00`);
    renderText.mockClear();

    for (const load of loads) {
      scale.load = load;
      await act(async () => scale.sendFrame());
      await advanceTime(100);
    }

    const renderedTexts = renderText.mock.calls.map(([{ children }]) => children);
    expect(renderedTexts).toEqual(loads.flatMap((load) => ['Settling', load, 'kg']));
  });
});

describe('the weigh mode', () => {
  beforeEach(async () => {
    office.update('tasks', farm.weightTask.id, { captureMode: 'weigh', containerTare: '0.500' });
    await capture.openWithScale();
  });

  testOnAndroid('records a delivery by wristband with 0 taps', async () => {
    await capture.setLoad('20.50');
    await capture.tapWristband(farm.rosa);
    await capture.setLoad('0.00');
    await capture.setLoad('15.25');
    await capture.tapWristband(farm.mateo);

    expect(await capture.listDeliveries()).toEqual([
      ['Rosa Quispe', 20],
      ['Mateo Rojas', 14.75],
    ]);
    expect(capture.tapCount).toBe(0);
  });

  test('records a delivery by card with 0 taps once the camera is open', async () => {
    await capture.press('Scan card');
    capture.tapCount = 0;

    await capture.setLoad('20.50');
    await capture.showCard(farm.rosa);

    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 20]]);
    expect(capture.tapCount).toBe(0);
  });

  test('subtracts the tare of each container', async () => {
    await capture.press('One container more');
    await capture.press('One container more');
    await capture.setLoad('20.50');

    await capture.tapWristband(farm.rosa);

    expect(await phone.listEntries()).toMatchObject([{ quantity: '19.000', tare: '1.500' }]);
  });

  test('a crate left on the scale records nothing for a second worker and says why', async () => {
    await capture.setLoad('20.50');
    await capture.tapWristband(farm.rosa);

    await capture.tapWristband(farm.mateo);

    expect(screen.getByRole('alert', { name: /Not recorded: Mateo Rojas/ })).toHaveTextContent(
      ALREADY_SAVED,
    );
    await capture.setLoad('0.00');
    await capture.setLoad('11.00');
    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 20]]);
  });

  describe('after a restart with a saved crate on the scale', () => {
    beforeEach(async () => {
      await capture.setLoad('20.50');
      await capture.tapWristband(farm.rosa);
      await phone.restartApp();
      await homePage.resumeSession();
      await advanceTime(1000);
    });

    test('that crate is not recorded again', async () => {
      await capture.tapWristband(farm.mateo);

      expect(screen.getByRole('alert', { name: /Not recorded: Mateo Rojas/ })).toBeOnTheScreen();
      expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 20]]);
    });

    test('the next crate is recorded', async () => {
      await capture.setLoad('0.00');
      await capture.setLoad('20.50');

      await capture.tapWristband(farm.mateo);

      expect(await capture.listDeliveries()).toContainEqual(['Mateo Rojas', 20]);
    });
  });

  test('after Undo the crate on the scale can go to the right worker', async () => {
    await capture.setLoad('20.50');
    await capture.tapWristband(farm.rosa);

    await capture.press('Undo');
    await capture.tapWristband(farm.mateo);

    expect(await capture.listDeliveries()).toEqual([['Mateo Rojas', 20]]);
  });

  test('a load that arrives long after the tap is not saved by itself', async () => {
    await capture.tapWristband(farm.rosa);
    await advanceTime(5000);

    await capture.setLoad('20.50');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
    expect(await phone.listEntries()).toEqual([]);
  });
});
