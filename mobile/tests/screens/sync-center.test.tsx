import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { editEntryPage, homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

const WRISTBAND = '04FFEEDDCCBB80';

let phone;
beforeEach(async () => {
  phone = new TestPhone();
  await phone.signIn();
  await phone.startSession();
});

async function openSyncCenter() {
  await phone.renderApp();
  await homePage.openSyncCenter();
}

test('acceptance check 8: pending entries sync with their ids when the network returns', async () => {
  await phone.setConnected(false);
  const entries = await phone.recordMany(3);
  await openSyncCenter();
  expect(await screen.findByText('3 entries waiting')).toBeOnTheScreen();

  await phone.setConnected(true);

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
  expect(Object.keys(phone.server.state.entries)).toEqual(entries.map(({ id }) => id));
});

describe('while the server fails', () => {
  beforeEach(async () => {
    await phone.record();
    phone.server.refusal = { status: 500, data: {} };
    await openSyncCenter();
  });

  test('the entry stays pending and the error is shown', async () => {
    expect(await screen.findByText('The office’s server has a problem')).toBeOnTheScreen();
    expect(screen.getByText('1 entry waiting')).toBeOnTheScreen();
  });

  test('Sync now uploads the entry once the server recovers', async () => {
    phone.server.refusal = null;

    await pressButton('Sync now');

    expect(screen.getByText('All synced')).toBeOnTheScreen();
  });
});

test('a refused entry is sent after following its advice', async () => {
  const { rosa, mateo } = phone.farm;
  const entry = await phone.record();
  const { master } = phone.server.state;
  master.workers = master.workers.filter(({ id }) => id !== rosa.id);
  await openSyncCenter();

  await pressButton(/The office does not have this worker/);
  await editEntryPage.changeWorker('Mateo Rojas');
  await pressButton('Sync now');

  expect(phone.server.state.entries[entry.id].workerId).toBe(mateo.id);
});

describe('a wristband that the office gave to someone else meanwhile', () => {
  const getHolderName = () =>
    phone.server.state.master.workers.find(({ nfcUid }) => nfcUid === WRISTBAND).fullName;

  beforeEach(async () => {
    const { ines, mateo } = phone.farm;
    const link = { workerId: ines.id, kind: 'nfc', value: WRISTBAND, expectedHolderId: null };
    await phone.call('linkTag', link);
    phone.server.office.update('workers', mateo.id, { nfcUid: WRISTBAND });
    await openSyncCenter();
    await pressButton(/It belongs to Mateo Rojas. Move it to Inés Mamani\?/);
  });

  test.each([
    ['Move to Inés Mamani', 'Inés Mamani'],
    ['Leave it where it is', 'Mateo Rojas'],
  ])('"%s" ends with %s as its holder', async (choice, expectedHolderName) => {
    await pressButton(choice);
    await pressButton('Sync now');

    expect(await screen.findByText('All synced')).toBeOnTheScreen();
    expect(getHolderName()).toBe(expectedHolderName);
  });
});

describe('a worker added for a contractor that the office does not have', () => {
  beforeEach(async () => {
    const tag = { kind: 'nfc', value: WRISTBAND };
    const worker = await phone.call('addWorker', {
      fullName: 'Amara Nwosu',
      contractorId: phone.farm.contractor.id,
      tag,
    });
    await phone.record({ workerId: worker.id });
    phone.server.state.master.contractors = [];
    await openSyncCenter();
  });

  test('has a card that says what to do', async () => {
    const card = await screen.findByRole('button', { name: /Amara Nwosu was not added/ });

    expect(card).toHaveTextContent(/Ask the office to add this worker/);
  });

  test('reaches the office with their entry once the contractor exists', async () => {
    phone.server.office.addContractor(phone.farm.contractor);

    await pressButton('Sync now');

    expect(screen.queryByText(/Amara Nwosu was not added/)).toBeNull();
    expect(Object.keys(phone.server.state.entries)).toHaveLength(1);
  });

  test('can be removed, which releases the wristband and keeps the entry', async () => {
    await pressButton(/Amara Nwosu was not added/);

    await pressButton('Remove worker');

    expect(await phone.findHolderName(WRISTBAND)).toBeNull();
    expect(await phone.listEntries()).toMatchObject([{ status: 'active', syncState: 'error' }]);
  });
});
