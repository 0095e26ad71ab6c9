import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/actions';
import { TestPhone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
});

async function openSettings() {
  await phone.renderApp();
  await pressButton('Settings');
}

test('the app starts in the phone’s language', async () => {
  phone.services.system.preferredLanguages = ['fr-FR', 'pt-BR'];

  await phone.renderApp();

  expect(await screen.findByText('Olá, Elena')).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  await openSettings();

  await pressControl('tab', 'Español');
  await phone.restartApp();

  expect(await screen.findByText('Hola, Elena')).toBeOnTheScreen();
});

test('sounds stay off after a restart', async () => {
  await openSettings();

  await pressControl('checkbox', /Sounds/);
  await phone.restartApp();
  await pressButton('Settings');

  expect(screen.getByRole('checkbox', { name: /Sounds/ })).not.toBeChecked();
});

test('the phone shows the name that the office knows it by', async () => {
  const { deviceId } = phone.server.requests[0].body;

  await openSettings();

  const expectedText = `Yieldband 1.0.0 · Phone ${deviceId.slice(-6).toUpperCase()}`;
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('signing out offline with a pending entry', () => {
  beforeEach(async () => {
    await phone.setConnected(false);
    await phone.startSession();
    await phone.record();
    await openSettings();
    await pressButton('Sign out');
  });

  test('warns of the entry and of the connection that signing in needs', () => {
    expect(screen.getByText(/1 entry has not reached the office/)).toBeOnTheScreen();
    expect(screen.getByText('Signing in again needs a connection.')).toBeOnTheScreen();
  });

  test('keeps the entry', async () => {
    await pressButton('Yes, sign out');

    expect(await screen.findByText('Offline · 1 waiting to sync')).toBeOnTheScreen();
  });
});

test('a screen that throws shows the crash screen, which restarts the app', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.services.DatePicker = () => {
    throw new Error('The native picker is missing');
  };
  await phone.renderApp();

  await pressButton('Date: Today');
  await pressButton('Restart the app');

  expect(await screen.findByText('Hello, Elena')).toBeOnTheScreen();
  consoleError.mockRestore();
});
