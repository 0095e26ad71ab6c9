import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../support/actions';
import { editEntryPage, entriesPage, homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

let phone;
beforeEach(async () => {
  phone = new TestPhone();
  const { boxTask, contractor } = phone.farm;
  phone.server.office.addRate({
    taskId: boxTask.id,
    contractorId: contractor.id,
    pricePerUnit: '1.2000',
  });
  await phone.signIn();
  await phone.setConnected(false);
  await phone.startSession();
});

async function openRosasEntry() {
  await phone.renderApp();
  await homePage.openSessionEntries();
  await entriesPage.openEntry('Rosa Quispe');
}

describe('a pending entry', () => {
  let entry;
  beforeEach(async () => {
    entry = await phone.record();
    await openRosasEntry();
  });

  test('acceptance check 9: an entry voided before a sync reaches the server as voided', async () => {
    await editEntryPage.voidEntry('Wrong row');

    await phone.setConnected(true);

    const voidedEntry = { id: entry.id, status: 'voided', voidReason: 'Wrong row' };
    expect(Object.values(phone.server.state.entries)).toMatchObject([voidedEntry]);
    expect(await screen.findByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(
      /Voided.*Synced/,
    );
  });

  test('is not voided without a reason', async () => {
    await editEntryPage.voidEntry('  ');

    expect(screen.getByText('Choose or type a reason')).toBeOnTheScreen();
    expect(await phone.listEntries()).toMatchObject([{ status: 'active' }]);
  });

  test('shows a changed quantity in the list', async () => {
    await typeText('Quantity', '8');
    await pressButton('Save changes');

    expect(await screen.findByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(/8 box/);
  });

  test('shows the amount of a typed quantity before it is saved', async () => {
    await typeText('Quantity', '10');

    expect(await screen.findByText(/^\D*10\.00$/)).toBeOnTheScreen();
  });

  test("shows the amount at a chosen worker's rate before it is saved", async () => {
    await pressButton('Change worker');
    await typeText('Name, ID or code', '12345673');
    await pressButton(/Inés Mamani/);

    expect(await screen.findByText(/^\D*14\.40$/)).toBeOnTheScreen();
  });

  test.each(['0', '10001'])('refuses a quantity of %s', async (quantity) => {
    await typeText('Quantity', quantity);

    expect(screen.getByText('Enter a number above 0 and up to 10,000')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled();
  });

  test('is repriced for a worker found by national id', async () => {
    await pressButton('Change worker');
    await typeText('Name, ID or code', '12345673');
    await pressButton(/Inés Mamani/);
    await pressButton('Save changes');

    expect(await phone.listEntries()).toMatchObject([
      { workerId: phone.farm.ines.id, amount: '14.40' },
    ]);
  });

  test('keeps a typed quantity when leaving is cancelled', async () => {
    await typeText('Quantity', '8');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('8');
  });

  test('stays unchanged when a typed quantity is discarded', async () => {
    await typeText('Quantity', '8');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('button', { name: /Rosa Quispe/ })).toHaveTextContent(/12 box/);
  });
});

describe('a shared bin', () => {
  beforeEach(async () => {
    const groupId = crypto.randomUUID();
    const { rosa, mateo } = phone.farm;
    for (const { id } of [mateo, rosa])
      await phone.record({ workerId: id, quantity: '0.5', groupId });
    await openRosasEntry();
  });

  test('is voided together', async () => {
    await editEntryPage.voidEntry('Spilled', 'Void all 2 shares of the bin');

    expect(await phone.listEntries()).toMatchObject([{ status: 'voided' }, { status: 'voided' }]);
  });

  test('can have one share voided', async () => {
    await editEntryPage.voidEntry('Not in the team');

    expect(await phone.listEntries()).toMatchObject([{ status: 'voided' }, { status: 'active' }]);
  });
});
