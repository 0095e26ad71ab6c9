import { act, screen } from '@testing-library/react-native';

import { storePairedScale } from '../../../dev/mobile/fakes';
import { saveScaleSettings } from '../../services/scale/scale-storage';
import { advanceTime, pressButton, pressControl, typeText } from '../support/actions';
import { TestPhone } from '../support/phone';

const SETTLING_MILLISECONDS = 1500;

let phone, scale, permissions;
beforeEach(async () => {
  phone = new TestPhone();
  ({ scale, permissions } = phone.services);
  scale.load = '20.50';
  await phone.signIn();
});

async function openScalePairing() {
  await phone.renderApp();
  await pressButton('Scale');
  await advanceTime(SETTLING_MILLISECONDS);
}

async function selectScale() {
  await openScalePairing();
  await pressButton(/Platform 150 kg/);
  await advanceTime(SETTLING_MILLISECONDS);
}

describe('pairing', () => {
  test('nearby scales are listed with their signal strength', async () => {
    await openScalePairing();

    expect(screen.getByRole('button', { name: 'Platform 150 kg' })).toHaveTextContent(
      /Strong signal/,
    );
    expect(screen.getByRole('button', { name: 'Packhouse 2' })).toHaveTextContent(/Weak signal/);
  });

  test('selecting a scale proposes its format and shows the live weight', async () => {
    await selectScale();

    expect(screen.getByText('Format: ST,GS continuous')).toBeOnTheScreen();
    expect(screen.getByText('20.50')).toBeOnTheScreen();
  });

  test('an empty scale cannot be confirmed', async () => {
    scale.load = '0.00';
    await selectScale();

    expect(screen.getByRole('button', { name: 'Yes, use this scale' })).toBeDisabled();
  });

  test('a confirmed scale reconnects after a restart', async () => {
    await selectScale();
    await pressButton('Yes, use this scale');

    await phone.restartApp();

    expect(scale.isConnected).toBe(true);
  });

  test('a scale that is not confirmed is disconnected', async () => {
    await selectScale();

    await pressButton('Back');

    expect(scale.isConnected).toBe(false);
  });

  test('a silent scale gets the advice to switch to continuous output', async () => {
    scale.isStreaming = false;
    await selectScale();

    expect(screen.getByText(/Switch the scale to continuous output/)).toBeOnTheScreen();
  });

  test('choosing another format corrects a misread weight', async () => {
    scale.sendFrame = () => scale.sendText('=00020.50');
    await selectScale();
    expect(screen.queryByText('20.50')).toBeNull();

    await pressButton('Change format');
    await pressControl('checkbox', 'Yaohua, digits in order');
    await advanceTime(SETTLING_MILLISECONDS);

    expect(screen.getByText('20.50')).toBeOnTheScreen();
  });
});

test.each([
  ['kernBalance', 1],
  ['casValue', 1],
  ['statusHeader', 0],
])('the %s format shows %i warnings that it hides a tare', async (protocol, expectedCount) => {
  const device = { id: 'scale-1', name: 'Platform', protocol, unit: 'kg', lastConnected: null };
  await saveScaleSettings(phone.services.storage, { device, tare: null });

  await openScalePairing();

  expect(screen.queryAllByText(/subtracts its own tare/)).toHaveLength(expectedCount);
});

describe('a paired scale', () => {
  beforeEach(async () => {
    await storePairedScale(phone.services);
    await openScalePairing();
  });

  test('Tare takes the weight on the scale', async () => {
    await pressButton('Tare');

    expect(screen.getByText('Stable · tare 20.50 kg')).toBeOnTheScreen();
  });

  test('a typed tare survives a restart', async () => {
    await pressButton('Type tare');
    await typeText(/empty container/, '0,5');
    await pressButton('Save');

    screen.unmount();
    await openScalePairing();

    expect(screen.getByText('Stable · tare 0.50 kg')).toBeOnTheScreen();
  });

  test('a tare that is not a weight is refused', async () => {
    await pressButton('Type tare');
    await typeText(/empty container/, '-1');
    await pressButton('Save');

    expect(screen.getByText(/Enter a weight above 0/)).toBeOnTheScreen();
  });

  test('a net weight cannot be taken as the tare', async () => {
    scale.isNet = true;
    await advanceTime(SETTLING_MILLISECONDS);

    expect(screen.getByRole('button', { name: 'Tare' })).toBeDisabled();
  });

  test('a lost connection shows "Scale disconnected" and discards the weight', async () => {
    act(() => scale.dropConnection());
    await advanceTime();

    expect(screen.getByText('Scale disconnected')).toBeOnTheScreen();
    expect(screen.queryByText('20.50')).toBeNull();
  });

  test('a lost connection is restored after 5 s', async () => {
    act(() => scale.dropConnection());
    await advanceTime(5000);

    expect(screen.getByText('Connected')).toBeOnTheScreen();
  });

  test('a forgotten scale is not connected after a restart', async () => {
    await pressButton('Scale settings');
    await pressButton('Forget this scale');

    await phone.restartApp();

    expect(scale.isConnected).toBe(false);
  });
});

describe('without Bluetooth', () => {
  test('the permission is explained before it is requested', async () => {
    permissions.statuses.bluetooth = 'requestable';
    await openScalePairing();
    expect(screen.getByText('Weigh without typing')).toBeOnTheScreen();

    await pressButton('Continue');

    expect(screen.getByText('Nearby scales')).toBeOnTheScreen();
  });

  test('a denied permission leads to Settings', async () => {
    permissions.statuses.bluetooth = 'denied';
    await openScalePairing();

    await pressButton('Open settings');

    expect(permissions.openSettingsCount).toBe(1);
  });

  test('a permission allowed in Settings applies on return', async () => {
    permissions.statuses.bluetooth = 'denied';
    await openScalePairing();

    permissions.statuses.bluetooth = 'granted';
    await act(async () => phone.services.system.enterForeground());

    expect(await screen.findByText('Nearby scales')).toBeOnTheScreen();
  });

  test('Bluetooth that is switched off is reported', async () => {
    phone.services.bluetooth.setState('off');
    await openScalePairing();

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });
});
