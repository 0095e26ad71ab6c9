import { screen } from '@testing-library/react-native';

import { DAY_MILLISECONDS } from '../../domain/dates';
import { pressButton, pressControl, typeText } from '../support/actions';
import { entriesPage, homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
  await phone.setConnected(false);
  await phone.startSession();
});

test('a session without entries says so', async () => {
  await phone.renderApp();

  await homePage.openSessionEntries();

  expect(await screen.findByText('No yield recorded in this session')).toBeOnTheScreen();
});

describe('a session with entries', () => {
  beforeEach(async () => {
    const { rosa, ines } = phone.farm;
    await phone.record({ workerId: rosa.id, quantity: '12' });
    await phone.record({ workerId: ines.id, quantity: '3' });
    await phone.record({ workerId: rosa.id, quantity: '5' });
    await phone.renderApp();
    await homePage.openSessionEntries();
  });

  test('lists worker, time, source, quantity, unit and sync state', async () => {
    expect(await screen.findByRole('button', { name: /Inés Mamani/ })).toHaveTextContent(
      /\d\d:\d\d · Keypad3 box.*Pending/,
    );
  });

  test('adds up each worker’s entries', async () => {
    await pressControl('tab', 'By worker');

    expect(await screen.findByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(
      /2 entries17 box/,
    );
  });

  test('opens one worker’s entries from their total', async () => {
    await pressControl('tab', 'By worker');
    await entriesPage.openEntry('Rosa Quispe');

    expect(await screen.findAllByText('Rosa Quispe')).toHaveLength(2);
    expect(screen.queryByText('Inés Mamani')).not.toBeOnTheScreen();
  });

  test('searches without regard to accents or case', async () => {
    await pressButton('Search entries');
    await typeText('Search by worker', 'INES');

    expect(await screen.findByText('Inés Mamani')).toBeOnTheScreen();
    expect(screen.queryByText('Rosa Quispe')).not.toBeOnTheScreen();
  });

  test('closes and returns to Session Setup', async () => {
    await entriesPage.closeSession();

    expect(await screen.findByRole('button', { name: 'Start session' })).toBeOnTheScreen();
    expect(await phone.listSessions()).toMatchObject([{ status: 'closed' }]);
  });
});

describe('a closed session', () => {
  beforeEach(() => phone.call('closeSession', phone.session.id));

  test('reopens on the same day', async () => {
    await phone.renderApp();
    await homePage.openClosedSession();

    await pressButton('Reopen session');

    expect(await screen.findByText('Open session · Today')).toBeOnTheScreen();
  });

  test('does not reopen on a later day', async () => {
    phone.services.system.shiftClock(DAY_MILLISECONDS);
    await phone.renderApp();

    await homePage.openClosedSession();

    expect(await screen.findByText(/only on the day it was closed/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reopen session' })).not.toBeOnTheScreen();
  });
});
