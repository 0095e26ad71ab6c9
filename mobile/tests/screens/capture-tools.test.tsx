import { screen } from '@testing-library/react-native';

import { typeText } from '../support/actions';
import { CapturePage, testOnAndroid } from '../support/capture';
import { TestPhone } from '../support/phone';

const NEW_WRISTBAND = { nfcUid: '04FFEEDDCCBB80' };

let phone, farm, office, capture;

beforeEach(() => {
  phone = new TestPhone();
  farm = phone.farm;
  office = phone.server.office;
  capture = new CapturePage(phone);
});

describe('a shared bin', () => {
  beforeEach(async () => {
    const contractorId = farm.contractor.id;
    office.addRate({ taskId: farm.boxTask.id, contractorId, pricePerUnit: '3.00' });
    await capture.open({ allCrews: true });
    await capture.press('Shared bin');
    for (const worker of [farm.rosa, farm.mateo, farm.ines]) await capture.tapWristband(worker);
    await capture.press('Continue');
    await capture.typeQuantity('2');
    await capture.press('Save');
  });

  test("gives each worker a share at that worker's own rate", async () => {
    const entries = (await phone.listEntries()).toReversed();

    const groupId = entries[0].groupId ?? 'missing';
    expect(entries).toMatchObject([
      { workerName: 'Rosa Quispe', quantity: '0.667', amount: '0.67', groupId },
      { workerName: 'Mateo Rojas', quantity: '0.667', amount: '0.67', groupId },
      { workerName: 'Inés Mamani', quantity: '0.666', amount: '2.00', groupId },
    ]);
  });

  test('is undone as a whole', async () => {
    await capture.press('Undo');

    expect(await capture.listDeliveries()).toEqual([]);
  });

  test('keeps its team for the next bin', async () => {
    await capture.press('Same team');

    expect(screen.getAllByRole('button', { name: /^Remove / })).toHaveLength(3);
  });
});

describe('a worker check', () => {
  beforeEach(async () => {
    office.update('tasks', farm.boxTask.id, { captureMode: 'fixed', fixedQuantity: '1.000' });
    await phone.signIn();
    await phone.startSession();
    await phone.recordMany(2, { quantity: '12' });
    await phone.record({ workerId: farm.mateo.id, quantity: '700' });
    await capture.resume();
    await capture.press('Worker check');
    await capture.tapWristband(farm.rosa);
  });

  test("shows the worker's total and earnings", () => {
    expect(screen.getByLabelText('24 box')).toBeOnTheScreen();
    expect(screen.getByText(/\$24\.00/)).toBeOnTheScreen();
  });

  test("shows nobody else's figures", () => {
    expect(screen.queryByText(/Mateo|700|724/)).toBeNull();
  });

  test('records nothing, even in the fixed mode', async () => {
    expect(await phone.listEntries()).toHaveLength(3);
  });
});

test('the field changes in 2 taps and keeps the crew and the mode', async () => {
  const field = office.addField({ name: 'Block 7', code: 'B7' });
  await capture.open({ contractorFilter: farm.contractor.id });
  await capture.press('Capture mode');
  await capture.press(/Fixed quantity/, 'checkbox');
  await capture.press('Done');
  capture.tapCount = 0;

  await capture.press('Change field or task');
  await capture.press('Block 7');

  expect(capture.tapCount).toBe(2);
  await capture.tapWristband(farm.ines);
  const [newSession, previousSession] = await phone.listSessions();
  expect(newSession).toMatchObject({ fieldId: field.id, contractorFilter: farm.contractor.id });
  expect(await phone.listEntries(newSession.id)).toHaveLength(1);
  expect(previousSession.status).toBe('closed');
});

describe('adding a worker', () => {
  test('an unknown wristband leads to a new worker who records offline at once', async () => {
    await capture.open();
    await phone.setConnected(false);
    await capture.tapWristband(NEW_WRISTBAND);

    await capture.press('Add a worker with this tag');
    await typeText('Full name', 'Amara Nwosu');
    await capture.press('Add and record');
    await capture.typeQuantity('6');
    await capture.press('Save');

    expect(await capture.listDeliveries()).toEqual([['Amara Nwosu', 6]]);
    expect(await phone.findHolderName(NEW_WRISTBAND.nfcUid)).toBe('Amara Nwosu');
  });

  testOnAndroid('a wristband tapped while the form is open goes to the new worker', async () => {
    await capture.open();
    await capture.press('Add worker');
    await typeText('Full name', 'Amara Nwosu');

    await capture.tapWristband(NEW_WRISTBAND);
    await capture.press('Add and record');

    expect(await phone.findHolderName(NEW_WRISTBAND.nfcUid)).toBe('Amara Nwosu');
  });

  test('needs a name', async () => {
    await capture.open();
    await capture.press('Add worker');

    await capture.press('Add and record');

    expect(screen.getByText('Enter the worker’s name')).toBeOnTheScreen();
  });

  test('closing the form with a typed name asks first', async () => {
    await capture.open();
    await capture.press('Add worker');
    await typeText('Full name', 'Amara Nwosu');

    await capture.press('Close');
    await capture.press('Stay');

    expect(screen.getByDisplayValue('Amara Nwosu')).toBeOnTheScreen();
  });

  test('is not offered without the linking permission', async () => {
    office.update('supervisors', farm.supervisor.id, { canLinkTags: false });
    await capture.open();

    await capture.tapWristband(NEW_WRISTBAND);

    expect(screen.queryByRole('button', { name: /^Add/ })).toBeNull();
  });
});
