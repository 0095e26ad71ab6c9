import { screen } from '@testing-library/react-native';

import { signOut } from '../../store/auth-thunks';
import { CapturePage } from '../support/capture';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone;

beforeEach(() => {
  phone = new TestPhone();
});

test('Sign-in shows the connection and what waits to sync', async () => {
  await phone.signIn();
  await phone.startSession();
  await phone.recordMany(2);
  await phone.store.dispatch(signOut());
  await phone.setConnected(false);

  await phone.renderApp();

  expect(await screen.findByText('Offline · 2 waiting to sync')).toBeOnTheScreen();
});

test('a save shows a confirmation toast', async () => {
  const capture = new CapturePage(phone);
  await capture.open();

  await capture.record(phone.farm.rosa, '3');

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('Sync Centre shows the time of the last successful sync, not of a failed one', async () => {
  await phone.signIn();
  phone.services.system.shiftClock(60 * 60_000);
  phone.server.isOffline = true;
  await phone.renderApp();

  await homePage.openSyncCenter();

  expect(await screen.findByText('Today, 10:00')).toBeOnTheScreen();
});

test('a supervisor without the linking permission is not offered Link tags', async () => {
  phone.server.office.update('supervisors', phone.farm.supervisor.id, { canLinkTags: false });
  await phone.signIn();

  await phone.renderApp();

  expect(await screen.findByRole('button', { name: 'History' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Link tags' })).toBeNull();
});
