import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, pressControl } from '../support/actions';
import { showCard, tapWristband } from '../support/devices';
import { TestPhone } from '../support/phone';

const WRISTBAND = '04FFEEDDCCBB80';
const SYNC_DELAY_MILLISECONDS = 10_000;
const SLOW_QUERY_MILLISECONDS = 5000;

let phone, ana;
beforeEach(async () => {
  phone = new TestPhone();
  ana = phone.server.office.addWorker({ fullName: 'Ana Flores' });
  phone.server.office.addWorker({ fullName: 'Bruno Díaz' });
  await phone.signIn();
});

async function selectAna() {
  await phone.renderApp();
  await pressButton('Link tags');
  await pressButton(/Ana Flores/);
}

const getSelectedWorker = (name) => screen.getByRole('heading', { name });

test('a wristband linked offline identifies the worker at once', async () => {
  await phone.setConnected(false);
  await selectAna();

  await tapWristband(phone, WRISTBAND);

  expect(await phone.findHolderName(WRISTBAND)).toBe('Ana Flores');
});

test('a link reaches the server with the supervisor who made it', async () => {
  await selectAna();

  await tapWristband(phone, WRISTBAND);
  await advanceTime(SYNC_DELAY_MILLISECONDS);

  expect(Object.values(phone.server.state.tagLinks)).toMatchObject([
    { workerId: ana.id, kind: 'nfc', value: WRISTBAND, linkedBy: phone.farm.supervisor.id },
  ]);
});

test('the next worker without a wristband follows a link', async () => {
  await selectAna();

  await tapWristband(phone, WRISTBAND);

  expect(getSelectedWorker('Bruno Díaz')).toBeOnTheScreen();
});

test('Skip goes to the next worker', async () => {
  await selectAna();

  await pressButton('Skip');

  expect(getSelectedWorker('Bruno Díaz')).toBeOnTheScreen();
});

test('the last link completes the list', async () => {
  await selectAna();

  await tapWristband(phone, WRISTBAND);
  await tapWristband(phone, '04FFEEDDCCBB81');

  expect(screen.getByText('Everyone has a wristband')).toBeOnTheScreen();
});

test('a worker who was just linked does not come up again while the list reloads', async () => {
  await selectAna();
  phone.beforeStatement = (sql) =>
    sql.includes('"nfc_uid" is null') &&
    new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_MILLISECONDS));

  await tapWristband(phone, WRISTBAND);
  await tapWristband(phone, '04FFEEDDCCBB81');
  await advanceTime(3 * SLOW_QUERY_MILLISECONDS);

  expect(screen.getByText('Everyone has a wristband')).toBeOnTheScreen();
});

test('a random UID is refused', async () => {
  await selectAna();

  await tapWristband(phone, '08A1B2C3');

  expect(screen.getByText('This tag cannot be linked')).toBeOnTheScreen();
  expect(await phone.findHolderName('08A1B2C3')).toBeNull();
});

describe("another worker's wristband", () => {
  beforeEach(async () => {
    await selectAna();
    await tapWristband(phone, phone.farm.rosa.nfcUid);
  });

  test('moves once the supervisor agrees', async () => {
    expect(screen.getByText('It belongs to Rosa Quispe. Move it to Ana Flores?')).toBeOnTheScreen();

    await pressButton('Move it');

    expect(await phone.findHolderName(phone.farm.rosa.nfcUid)).toBe('Ana Flores');
  });

  test('stays with its holder on Cancel', async () => {
    await pressButton('Cancel');

    expect(await phone.findHolderName(phone.farm.rosa.nfcUid)).toBe('Rosa Quispe');
  });
});

test('a conflict that only the server knows leads to the question in Sync Centre', async () => {
  await selectAna();
  phone.server.office.addWorker({ fullName: 'Diego Huanca', nfcUid: WRISTBAND });

  await tapWristband(phone, WRISTBAND);
  await advanceTime(SYNC_DELAY_MILLISECONDS);
  await pressButton('1 link needs your attention');

  expect(await screen.findByText(/belongs to Diego Huanca/)).toBeOnTheScreen();
});

test('a card left in view is not offered to the next worker', async () => {
  await selectAna();
  await pressControl('tab', 'Cards');

  await showCard(phone, 'new-card');
  await showCard(phone, 'new-card');

  expect(getSelectedWorker('Bruno Díaz')).toBeOnTheScreen();
  expect(screen.queryByText('Card already in use')).toBeNull();
});

test('the camera opens after its permission is explained and allowed', async () => {
  phone.services.permissions.statuses.camera = 'requestable';
  await selectAna();
  await pressControl('tab', 'Cards');

  await pressButton('Continue');

  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
});

test('without NFC only cards are offered', async () => {
  phone.services.nfc.setAvailability('disabled');
  await phone.renderApp();

  await pressButton('Link tags');

  expect(screen.getByText(/only cards can be linked/)).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Wristbands' })).toBeNull();
});
