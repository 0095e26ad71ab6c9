import { screen } from '@testing-library/react-native';

import {
  chooseDateOrTime,
  chooseOption,
  listOptions,
  pressButton,
  pressControl,
} from '../support/actions';
import { homePage } from '../support/pages';
import { TestPhone } from '../support/phone';

const HOUR_MILLISECONDS = 60 * 60 * 1000;

let phone;

/** Rosa delivers at 09:00, Mateo at 10:00 and Inés at 11:00. */
beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-11T09:00'));
  phone = new TestPhone();
  const { boxTask, rosa, mateo, ines } = phone.farm;
  const otherField = phone.server.office.addField({ name: 'Block 7' });
  phone.server.office.addRate({
    taskId: boxTask.id,
    fieldId: otherField.id,
    pricePerUnit: '2.0000',
  });
  await phone.signIn();
  await phone.startSession();
  for (const worker of [rosa, mateo, ines]) {
    await phone.record({ workerId: worker.id, quantity: '10' });
    phone.services.system.shiftClock(HOUR_MILLISECONDS);
  }
  await phone.renderApp();
  await homePage.openSessionEntries();
  await pressButton('Move entries');
});

test('the entries of a time range move to another field and are repriced', async () => {
  await chooseDateOrTime('From', '10:00');
  await pressButton('Continue with 2 entries');
  await chooseOption('Field', 'Block 7');
  await pressButton('Move 2 entries');

  const [targetSession] = await phone.listSessions();
  expect(targetSession.field.name).toBe('Block 7');
  expect(await phone.listEntries(targetSession.id)).toMatchObject([
    { workerName: 'Inés Mamani', amount: '20.00' },
    { workerName: 'Mateo Rojas', amount: '20.00' },
  ]);
});

test('an entry tapped out of the selection stays in its session', async () => {
  await pressControl('checkbox', /Mateo Rojas/);
  await pressButton('Continue with 2 entries');
  await chooseDateOrTime('Date', '2027-01-10');
  await pressButton('Move 2 entries');

  expect(await phone.listEntries()).toMatchObject([{ workerName: 'Mateo Rojas' }]);
});

test('only tasks of the same unit are offered', async () => {
  await pressButton('Continue with 3 entries');

  expect(await listOptions('Task')).toEqual(['Cherry picking (box)']);
});

test('a move that changes nothing is refused', async () => {
  await pressButton('Continue with 3 entries');
  await pressButton('Move 3 entries');

  expect(screen.getByText(/Change the field, task, cost centre or date/)).toBeOnTheScreen();
  expect(await phone.listSessions()).toHaveLength(1);
});
