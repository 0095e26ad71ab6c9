import { act, screen } from '@testing-library/react-native';

import { DAY_MILLISECONDS } from '../../domain/dates';
import { advanceTime } from '../support/actions';
import { CapturePage, testOnAndroid } from '../support/capture';
import { failInserts } from '../support/devices';
import { signInPage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone, farm, office, capture;

beforeEach(() => {
  phone = new TestPhone();
  farm = phone.farm;
  office = phone.server.office;
  capture = new CapturePage(phone);
});

describe('recording a quantity', () => {
  test('acceptance check 2: an offline wristband entry is pending and counts in the total', async () => {
    await capture.open();
    await phone.setConnected(false);

    await capture.record(farm.rosa, '12');

    expect(screen.getByLabelText('12 box')).toBeOnTheScreen();
    await capture.openEntries();
    expect(screen.getByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(
      /12 box.*Pending/,
    );
  });

  test("acceptance check 6: the contractor's rate outranks the task's", async () => {
    const contractorId = farm.contractor.id;
    office.addRate({ taskId: farm.boxTask.id, contractorId, pricePerUnit: '1.20' });
    await capture.open({ contractorFilter: contractorId });

    await capture.record(farm.ines, '10');

    expect(await phone.listEntries()).toMatchObject([{ amount: '12.00' }]);
  });

  test('acceptance check 7: without a valid rate the entry has no amount and is flagged', async () => {
    office.update('rates', farm.boxRate.id, { validTo: '2000-12-31' });
    await capture.open();

    await capture.record(farm.rosa, '3');

    expect(await phone.listEntries()).toMatchObject([{ amount: null, rateId: null }]);
    await capture.openEntries();
    expect(screen.getByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(/No rate/);
  });

  test('acceptance check 10: a second entry after 10 s asks before it is saved', async () => {
    await capture.open();
    await capture.record(farm.rosa, '1');
    phone.services.system.shiftClock(10_000);

    await capture.record(farm.rosa, '2');

    expect(screen.getByText('Rosa Quispe already has an entry from 10 s ago.')).toBeOnTheScreen();
    expect(await phone.listEntries()).toHaveLength(1);
  });

  test('a confirmed duplicate is saved', async () => {
    await capture.open();
    await capture.record(farm.rosa, '1');
    await capture.record(farm.rosa, '2');

    await capture.press('Save another');

    expect(await phone.listEntries()).toHaveLength(2);
  });

  test("shows the worker's contractor and rate", async () => {
    await capture.open({ allCrews: true });

    await capture.tapWristband(farm.ines);

    expect(screen.getByText(/1\.00 per box · Valle Verde/)).toBeOnTheScreen();
  });

  test('a double tap on Save records one entry', async () => {
    office.update('tasks', farm.boxTask.id, { duplicateWindowSeconds: 0 });
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.typeQuantity('5');

    await capture.pressTwiceInOneFrame('Save');

    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 5]]);
  });

  test('a quantity above 10,000 is refused', async () => {
    await capture.open();

    await capture.record(farm.rosa, '10001');

    expect(screen.getByText('The maximum is 10,000')).toBeOnTheScreen();
    expect(await phone.listEntries()).toEqual([]);
  });

  test("a quantity outside the task's range asks first", async () => {
    office.update('tasks', farm.boxTask.id, { maximumQuantity: '20' });
    await capture.open();

    await capture.record(farm.rosa, '120');

    expect(screen.getByText('Is 120 box right?')).toBeOnTheScreen();
    expect(await phone.listEntries()).toEqual([]);
  });

  test('a full disk says "Not saved" and keeps the typed quantity', async () => {
    await capture.open();
    const restoreInserts = await failInserts(phone, 'yield_entries', 'database or disk is full');

    await capture.record(farm.rosa, '12');

    expect(screen.getByText('Not saved. Try again')).toBeOnTheScreen();
    await restoreInserts();
    await capture.press('Save');
    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 12]]);
  });

  test.each([
    ['database or disk is full', /Free some space/],
    ['disk I/O error', /restart the app/],
  ])('a save that fails with "%s" gives the advice for it', async (message, expectedAdvice) => {
    await capture.open();
    await failInserts(phone, 'yield_entries', message);

    await capture.record(farm.rosa, '12');

    expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
  });

  test('closing the session names the worker whose quantity is not saved', async () => {
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.openEntries();

    await capture.press('Close session');

    expect(
      await screen.findByText('Nothing has been recorded yet for Rosa Quispe.'),
    ).toBeOnTheScreen();
  });

  test('a typed quantity survives signing in again', async () => {
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.typeQuantity('7');
    phone.services.system.shiftClock(8 * DAY_MILLISECONDS);
    await capture.press('Save');

    await capture.press('Sign in again');
    await signInPage.submit(farm.credentials);
    await capture.press('Save');

    expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 7]]);
  });

  test('going back with a typed quantity asks first', async () => {
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.typeQuantity('7');

    await capture.press('Back');

    expect(screen.getByText('Nothing has been recorded yet for Rosa Quispe.')).toBeOnTheScreen();
  });
});

describe('identifying a worker', () => {
  test('acceptance check 3: an unknown card creates no entry', async () => {
    await capture.open();
    await capture.press('Scan card');

    await capture.showCard({ qrCode: 'not-a-card-of-this-farm' });

    expect(screen.getByText('Unknown tag')).toBeOnTheScreen();
    expect(screen.getByText('0 entries')).toBeOnTheScreen();
  });

  test('acceptance check 11: with the camera denied, Settings is offered and the list works', async () => {
    phone.services.permissions.statuses.camera = 'denied';
    await capture.open();

    await capture.press('Scan card');

    expect(screen.getByRole('button', { name: /open settings/i })).toBeOnTheScreen();
    await capture.findWorker(farm.mateo);
    await capture.typeQuantity('4');
    await capture.press('Save');
    expect(await phone.listEntries()).toMatchObject([
      { workerId: farm.mateo.id, identificationMethod: 'list' },
    ]);
  });

  test('an entry keeps the tag that identified its worker', async () => {
    await capture.open();

    await capture.record(farm.rosa, '1');

    expect(await phone.listEntries()).toMatchObject([
      { identificationMethod: 'nfc', tagValue: farm.rosa.nfcUid },
    ]);
  });

  test('an inactive worker is refused', async () => {
    office.update('workers', farm.rosa.id, { active: false });
    await capture.open();

    await capture.tapWristband(farm.rosa);

    expect(screen.getByText('Rosa Quispe is inactive')).toBeOnTheScreen();
  });

  test('a worker deactivated while their quantity is typed is refused with that reason', async () => {
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.typeQuantity('3');
    office.update('workers', farm.rosa.id, { active: false });
    await phone.sync();

    await capture.press('Save');

    expect(screen.getByText('Rosa Quispe is inactive')).toBeOnTheScreen();
  });

  test("another contractor's worker needs confirmation before the keypad", async () => {
    await capture.open();

    await capture.tapWristband(farm.ines);

    expect(screen.getByText(/Inés Mamani belongs to Valle Verde/)).toBeOnTheScreen();
    await capture.press('Record anyway');
    expect(screen.getByRole('heading', { name: 'Inés Mamani' })).toBeOnTheScreen();
  });

  test('without NFC the wristband option gives way to a hint', async () => {
    phone.services.nfc.setAvailability('unsupported');

    await capture.open();

    expect(screen.queryByText(/wristband/i)).toBeNull();
    expect(screen.getByText(/Scan a QR card or find the worker/)).toBeOnTheScreen();
  });

  test('the camera pauses when idle and resumes with one tap', async () => {
    await capture.open();
    await capture.press('Scan card');

    await advanceTime(120_000);

    expect(screen.queryByTestId('camera-preview')).toBeNull();
    await capture.press('Resume camera');
    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  testOnAndroid(
    'a second wristband waits for the typed quantity and does not take it',
    async () => {
      await capture.open();
      await capture.tapWristband(farm.rosa);
      await capture.typeQuantity('12');

      await capture.tapWristband(farm.mateo);

      expect(screen.getByText('1 worker waiting')).toBeOnTheScreen();
      await capture.press('Save');
      await capture.typeQuantity('3');
      await capture.press('Save');
      expect(await capture.listDeliveries()).toEqual([
        ['Rosa Quispe', 12],
        ['Mateo Rojas', 3],
      ]);
    },
  );
});

describe('the screen', () => {
  test('stays awake until it is left', async () => {
    await capture.open();
    expect(phone.services.system.isScreenKeptAwake).toBe(true);

    await capture.press('Back');

    expect(phone.services.system.isScreenKeptAwake).toBe(false);
  });

  test('records nothing after 7 days offline', async () => {
    await capture.open();
    await phone.setConnected(false);

    phone.services.system.shiftClock(7 * DAY_MILLISECONDS);
    await act(async () => phone.services.system.enterForeground());

    expect(await screen.findByRole('button', { name: /Sign in/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Find worker' })).toBeNull();
  });

  test('records nothing in a closed session', async () => {
    await phone.signIn();
    await phone.startSession();
    await capture.resume();
    await phone.call('closeSession', phone.session.id);

    await capture.record(farm.rosa, '1');

    expect(await screen.findByText('This session is closed')).toBeOnTheScreen();
    expect(await phone.listEntries()).toEqual([]);
  });
});
