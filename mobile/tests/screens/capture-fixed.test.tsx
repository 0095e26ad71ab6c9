import { act, screen } from '@testing-library/react-native';

import { DAY_MILLISECONDS } from '../../domain/dates';
import { advanceTime, typeText } from '../support/actions';
import { CapturePage, testOnAndroid } from '../support/capture';
import { editEntryPage, entriesPage } from '../support/pages';
import { TestPhone } from '../support/phone';

const LONG_TEST_TIMEOUT_MILLISECONDS = 240_000;

let phone, farm, office, capture;

beforeEach(() => {
  phone = new TestPhone();
  farm = phone.farm;
  office = phone.server.office;
  capture = new CapturePage(phone);
  office.update('tasks', farm.boxTask.id, { captureMode: 'fixed', fixedQuantity: '1.000' });
});

testOnAndroid('records a delivery by wristband with 0 taps', async () => {
  await capture.open();

  await capture.tapWristband(farm.rosa);

  expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 1]]);
  expect(capture.tapCount).toBe(0);
});

test('records deliveries by card with 0 taps, as the camera stays open', async () => {
  await capture.open();
  await capture.press('Scan card');
  capture.tapCount = 0;

  await capture.showCard(farm.rosa);
  await capture.showCard(farm.mateo);

  expect(await capture.listDeliveries()).toEqual([
    ['Rosa Quispe', 1],
    ['Mateo Rojas', 1],
  ]);
  expect(capture.tapCount).toBe(0);
});

test('a card held in view through its save counts once', async () => {
  await capture.open();
  await capture.press('Scan card');

  await capture.showCard(farm.rosa);
  await capture.showCard(farm.rosa);

  expect(phone.services.feedback.sounds).toEqual(['saved']);
});

test("shows the worker's total for the day, over all sessions", async () => {
  await phone.signIn();
  await phone.startSession();
  await phone.record({ quantity: '20' });
  await phone.call('closeSession', phone.session.id);
  phone.services.system.shiftClock(60_000);
  await phone.startSession();
  await capture.resume();

  await capture.tapWristband(farm.rosa);

  expect(screen.getByText('21 box today')).toBeOnTheScreen();
});

test('Undo voids the last entry in 1 tap', async () => {
  await capture.open();
  await capture.tapWristband(farm.rosa);
  capture.tapCount = 0;

  await capture.press('Undo');

  expect(await phone.listEntries()).toMatchObject([{ status: 'voided', voidReason: 'Undone' }]);
  expect(capture.tapCount).toBe(1);
});

test('+1 adds another box without the duplicate dialog', async () => {
  await capture.open();
  await capture.tapWristband(farm.rosa);

  await capture.press('+1');

  expect(await capture.listDeliveries()).toEqual([
    ['Rosa Quispe', 1],
    ['Rosa Quispe', 1],
  ]);
});

test("+1 goes to the entry's new worker after a correction", async () => {
  await capture.open();
  await capture.tapWristband(farm.rosa);
  await capture.openEntries();
  await entriesPage.openEntry('Rosa Quispe');
  await editEntryPage.changeWorker('Mateo Rojas');
  await capture.press('Back');

  await capture.press('+1');

  expect(await capture.listDeliveries()).toEqual([
    ['Mateo Rojas', 1],
    ['Mateo Rojas', 1],
  ]);
});

describe('when the day changes with Capture open', () => {
  beforeEach(async () => {
    await capture.open();
    phone.services.system.shiftClock(DAY_MILLISECONDS);
    await act(async () => phone.services.system.enterForeground());
  });

  testOnAndroid('a wristband is refused until the date is chosen', async () => {
    await capture.tapWristband(farm.rosa);

    expect(await capture.listDeliveries()).toEqual([]);
    expect(phone.services.feedback.sounds).toEqual(['refused']);
  });

  test.each([
    ['Close it and start today’s', '2027-01-11'],
    ['Continue on 10 Jan', '2027-01-10'],
  ])('"%s" records under %s', async (choice, date) => {
    await capture.press(choice);

    await capture.tapWristband(farm.rosa);

    expect((await phone.listSessions())[0]).toMatchObject({ date, entryCount: 1 });
  });
});

test('saved, refused and needs confirmation each have their own sound and vibration', async () => {
  await capture.open();

  await capture.tapWristband(farm.rosa);
  await capture.tapWristband({ nfcUid: '04000000000000' });
  await capture.tapWristband(farm.rosa);

  const kinds = ['saved', 'refused', 'confirmation'];
  expect(phone.services.feedback).toMatchObject({ sounds: kinds, vibrations: kinds });
});

testOnAndroid(
  'a wristband tapped while a dialog is open is recorded after the answer',
  async () => {
    await capture.open();
    await capture.tapWristband(farm.rosa);
    await capture.tapWristband(farm.rosa);

    await capture.tapWristband(farm.mateo);

    expect(screen.getByText('1 worker waiting')).toBeOnTheScreen();
    await capture.press('Cancel');
    expect(await capture.listDeliveries()).toEqual([
      ['Rosa Quispe', 1],
      ['Mateo Rojas', 1],
    ]);
  },
);

testOnAndroid('a wristband tapped while a save is running is recorded too', async () => {
  await capture.open();

  await act(async () => {
    phone.services.nfc.tapWristband(farm.rosa.nfcUid);
    phone.services.nfc.tapWristband(farm.mateo.nfcUid);
  });
  await advanceTime();

  expect(await capture.listDeliveries()).toEqual([
    ['Rosa Quispe', 1],
    ['Mateo Rojas', 1],
  ]);
});

test('a quantity set in the session survives a restart', async () => {
  await capture.open();
  await capture.press('Capture mode');
  await typeText('Quantity per tap (box)', '3');
  await capture.press('Done');

  screen.unmount();
  await capture.resume();
  await capture.tapWristband(farm.rosa);

  expect(await capture.listDeliveries()).toEqual([['Rosa Quispe', 3]]);
});

testOnAndroid(
  '200 deliveries 300 ms apart during a sync give 200 entries',
  async () => {
    // Each worker returns every 12 s.
    office.update('tasks', farm.boxTask.id, { duplicateWindowSeconds: 10 });
    const crew = Array.from({ length: 40 }, (_, index) =>
      office.addWorker({ fullName: `Picker ${index}`, nfcUid: `04C0FFEE00${1000 + index}` }),
    );
    const arrivals = Array.from({ length: 200 }, (_, index) => crew[index % crew.length]);
    await capture.open();
    phone.server.delayMilliseconds = 2000;

    for (const { nfcUid } of arrivals) {
      phone.services.nfc.tapWristband(nfcUid);
      await advanceTime(300);
    }
    const countUploadedDuringCapture = Object.keys(phone.server.state.entries).length;
    await advanceTime(30_000);

    expect(countUploadedDuringCapture).toBeGreaterThan(0);
    const uploadedEntries = Object.values(phone.server.state.entries);
    uploadedEntries.sort((first, second) => first.capturedAt.localeCompare(second.capturedAt));
    expect(uploadedEntries.map(({ workerId }) => workerId)).toEqual(arrivals.map(({ id }) => id));
  },
  LONG_TEST_TIMEOUT_MILLISECONDS,
);
