import { screen } from '@testing-library/react-native';

import { DAY_MILLISECONDS } from '../../domain/dates';
import { advanceTime, pressButton, pressControl, typeText } from '../support/actions';
import { homePage, signInPage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone;
beforeEach(() => {
  phone = new TestPhone();
});

describe('signing in', () => {
  beforeEach(() => phone.renderApp());

  test('acceptance check 1: an account that is not a supervisor is rejected and downloads nothing', async () => {
    await signInPage.submit({ ...phone.farm.credentials, username: 'stranger' });

    expect(await screen.findByText('Not authorised for this company')).toBeOnTheScreen();
    expect(phone.server.requests.map(({ url }) => url)).toEqual(['/auth/login']);
  });

  test('a supervisor reaches Session Setup with the downloaded farm', async () => {
    await signInPage.submit(phone.farm.credentials);

    expect(await screen.findByText('Fundo Los Aromos')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start session' })).toBeEnabled();
  });

  test('blank fields show their errors and send no request', async () => {
    await pressButton('Sign in');

    expect(screen.getByText('Enter your company code')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
    expect(phone.server.requests).toEqual([]);
  });

  test('a timeout after 10 s asks to retry and keeps the typed text', async () => {
    phone.server.delayMilliseconds = 60_000;

    await signInPage.submit(phone.farm.credentials);
    await advanceTime(10_000);

    expect(screen.getByText('Could not reach the office')).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(phone.farm.credentials.password);
  });

  test('a failed first download shows that the phone is waiting for its first sync', async () => {
    phone.server.interceptResponse = async ({ url }, response) =>
      url === '/auth/login' ? response : null;

    await signInPage.submit(phone.farm.credentials);

    expect(
      await screen.findByText('Waiting for first sync — connect to the internet'),
    ).toBeOnTheScreen();
  });

  test('the language can be chosen before signing in', async () => {
    await pressButton('English');
    await pressControl('tab', 'Português');

    expect(screen.getByRole('button', { name: 'Entrar' })).toBeOnTheScreen();
  });
});

describe('a stored sign-in', () => {
  beforeEach(async () => {
    await phone.signIn();
    phone.server.isOffline = true;
  });

  async function renderAppAfterDays(dayCount) {
    phone.services.system.shiftClock(dayCount * DAY_MILLISECONDS);
    await phone.renderApp();
  }

  test('opens the app offline', async () => {
    await renderAppAfterDays(5);

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeEnabled();
    expect(screen.queryByText('Your sign-in ends soon')).not.toBeOnTheScreen();
  });

  test('warns on its last day', async () => {
    await renderAppAfterDays(6.5);

    expect(await screen.findByText('Your sign-in ends soon')).toBeOnTheScreen();
  });

  test('blocks new sessions after 7 days', async () => {
    await renderAppAfterDays(7.1);

    expect(await screen.findByText('Sign in again to record')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start session' })).not.toBeOnTheScreen();
  });

  test('still shows the entries after 7 days', async () => {
    await phone.startSession();
    await phone.record();
    await renderAppAfterDays(7.1);

    await homePage.resumeSession();

    expect(await screen.findByText('Rosa Quispe')).toBeOnTheScreen();
  });

  test('is renewed by signing in again', async () => {
    await renderAppAfterDays(7.1);
    await pressButton('Sign in again');
    phone.server.isOffline = false;

    await typeText('Password', phone.farm.credentials.password);
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeEnabled();
  });

  test('returns to Sign-in when the server rejects its token', async () => {
    phone.server.isOffline = false;
    phone.server.revokeTokens();

    await phone.renderApp();

    expect(await screen.findByText('Sign in again to continue')).toBeOnTheScreen();
    expect(screen.getByLabelText('Username')).toHaveDisplayValue('elena.soto');
  });
});
