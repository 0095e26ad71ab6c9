import { screen } from '@testing-library/react-native';

import { advanceTime, chooseDateOrTime, pressButton, pressControl } from '../support/actions';
import { failInserts, showCard, tapWristband } from '../support/devices';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

const SYNC_DELAY_MILLISECONDS = 10_000;

let phone, rosa, mateo;
beforeEach(async () => {
  jest.setSystemTime(new Date(2027, 0, 10, 9));
  phone = new TestPhone();
  ({ rosa, mateo } = phone.farm);
  phone.server.office.enableCrewClock();
  await phone.signIn();
});

async function openCrewClock(workersOnClock = []) {
  const workerIds = workersOnClock.map(({ id }) => id);
  await phone.call('recordClockAction', { kind: 'clockIn', workerIds });
  await phone.renderApp();
  await pressButton(/Crew clock/);
}

async function openCrewClockIn() {
  await openCrewClock([rosa, mateo]);
  await pressControl('tab', 'Times');
  await pressButton(/Clocked in/);
}

const listStatuses = async () =>
  (await phone.call('getCrewClock')).crew.map(({ status }) => status);

test('a company without the crew clock sees no sign of it', async () => {
  phone = new TestPhone();
  await phone.signIn();

  await phone.renderApp();

  expect(screen.getByRole('button', { name: 'Start session' })).toBeOnTheScreen();
  expect(screen.queryByText('Crew clock')).toBeNull();
});

test('a wristband clocks its worker in once', async () => {
  await openCrewClock();

  await tapWristband(phone, rosa.nfcUid);
  await tapWristband(phone, rosa.nfcUid);

  expect(screen.getByText('Already clocked in')).toBeOnTheScreen();
  expect((await phone.call('getCrewClock')).events).toHaveLength(1);
});

test('a card clocks its worker in', async () => {
  await openCrewClock();
  await pressButton('Scan card');

  await showCard(phone, rosa.qrCode);

  expect(await listStatuses()).toEqual(['working']);
});

test('an unknown wristband is refused', async () => {
  await openCrewClock();

  await tapWristband(phone, '04FFEEDDCCBB80');

  expect(screen.getByText('Unknown tag')).toBeOnTheScreen();
});

test('a clock-in that is not saved sounds as a refusal', async () => {
  await openCrewClock();
  await failInserts(phone, 'clock_events', 'disk I/O error');

  await tapWristband(phone, rosa.nfcUid);

  expect(phone.services.feedback.sounds).toEqual(['refused']);
});

test('a whole crew is clocked in from the list', async () => {
  await openCrewClock();
  await pressButton('From list');

  await pressControl('checkbox', /Select all 2/);
  await pressButton('Clock in (2)');

  expect(screen.getAllByText('Working since 09:00')).toHaveLength(2);
});

test('a worker whom another phone clocked in is clocked out from the list', async () => {
  await openCrewClock();
  await pressButton('From list');

  await pressControl('checkbox', /Rosa Quispe/);
  await pressButton('Clock out');

  expect(await listStatuses()).toEqual(['clockedOut']);
});

test('one press each starts a break, ends it and clocks the crew out', async () => {
  await openCrewClock([rosa, mateo]);

  for (const name of ['Unpaid meal', 'End break', 'Clock out']) await pressButton(name);
  await advanceTime(SYNC_DELAY_MILLISECONDS);

  const events = Object.values(phone.server.state.clockEvents);
  const kinds = events.filter(({ workerId }) => workerId === mateo.id).map(({ kind }) => kind);
  expect(kinds).toEqual(['clockIn', 'mealStart', 'breakEnd', 'clockOut']);
});

test('one worker leaves before the crew', async () => {
  await openCrewClock([rosa, mateo]);
  await pressButton(/Rosa Quispe/);

  await pressButton('Clock out: Rosa Quispe');

  expect(await listStatuses()).toEqual(['working', 'clockedOut']);
});

test('a time is corrected for the whole crew', async () => {
  await openCrewClockIn();

  await chooseDateOrTime('Time', '06:30');
  await pressButton('Save');

  expect(screen.getByText('06:30 · 2 workers')).toBeOnTheScreen();
});

test('a time in the future is refused with the reason', async () => {
  await openCrewClockIn();

  await chooseDateOrTime('Time', '11:00');
  await pressButton('Save');

  expect(screen.getByText(/That time has not come yet/)).toBeOnTheScreen();
});

test('a mistaken clock-in is removed', async () => {
  await openCrewClockIn();

  await pressButton('Remove');
  await pressButton('Yes, remove it');

  expect(await listStatuses()).toEqual([]);
});

test('starting a session keeps the crew clocked in', async () => {
  await openCrewClock([rosa]);
  await pressButton('Back');
  await homePage.startSession();

  await pressButton('Crew clock');

  expect(screen.getByText('Working since 09:00')).toBeOnTheScreen();
});

test('events clocked offline count as pending', async () => {
  await phone.setConnected(false);
  await openCrewClock([rosa, mateo]);
  await pressButton('Back');

  await homePage.openSyncCenter();

  expect(screen.getByText('2 changes waiting')).toBeOnTheScreen();
});

test('Sync Centre shows events that the server refused', async () => {
  const { master } = phone.server.state;
  master.workers = master.workers.filter(({ id }) => id !== rosa.id);
  await openCrewClock([rosa]);
  await pressButton('Back');

  await homePage.openSyncCenter();

  expect(screen.getByText('Rosa Quispe · 1 clock time')).toBeOnTheScreen();
});
