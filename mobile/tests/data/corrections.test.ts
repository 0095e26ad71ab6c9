import { DAY_MILLISECONDS } from '../../domain/dates';
import { setUpPhone } from '../support/headless-phone';
import { getEntries } from '../support/server-inspection';

function moveEntry(phone, entry, changes) {
  const { id: sessionId, fieldId, costCenterId, taskId, date } = phone.session;
  const target = { fieldId, costCenterId, taskId, date, ...changes };
  return phone.call('moveEntries', { sessionId, ids: [entry.id], target });
}

test('edits reprice the entry and keep the first quantity', async () => {
  const { phone } = await setUpPhone();
  const { id } = await phone.record({ quantity: '12' });

  await phone.call('editEntry', { id, quantity: '13' });
  await phone.call('editEntry', { id, quantity: '14' });

  expect(await phone.call('getEntry', id)).toMatchObject({
    quantity: '14.000',
    amount: '14.00',
    originalQuantity: '12.000',
  });
});

test('an edit that changes nothing leaves the entry synced', async () => {
  const { phone } = await setUpPhone();
  const { id } = await phone.record({ quantity: '12' });
  await phone.sync();

  await phone.call('editEntry', { id, quantity: '12' });

  expect(await phone.call('getEntry', id)).toMatchObject({ syncState: 'synced' });
});

test("changing an entry's worker applies that worker's rate", async () => {
  const { phone, office, boxTask, contractor, ines } = await setUpPhone();
  office.addRate({ taskId: boxTask.id, contractorId: contractor.id, pricePerUnit: '1.2000' });
  await phone.sync();
  const { id } = await phone.record({ quantity: '10' });

  await phone.call('editEntry', { id, workerId: ines.id });

  expect(await phone.call('getEntry', id)).toMatchObject({ workerId: ines.id, amount: '12.00' });
});

test("changing an entry's worker moves it between the workers' totals", async () => {
  const { phone, mateo } = await setUpPhone();
  const { id } = await phone.record({ quantity: '10' });

  await phone.call('editEntry', { id, workerId: mateo.id });

  expect(await phone.call('listWorkerTotals', phone.session.id)).toMatchObject([
    { workerName: 'Mateo Rojas', quantity: '10.000' },
  ]);
});

test('a voided entry is kept and counts in no total', async () => {
  const { phone } = await setUpPhone();
  const { id } = await phone.record();

  await phone.call('voidEntries', { ids: [id], reason: 'Wrong crew' });

  expect(await phone.call('getEntry', id)).toMatchObject({
    status: 'voided',
    voidReason: 'Wrong crew',
  });
  expect(await phone.getTotals()).toEqual({ entryCount: 0, quantity: '0.000' });
});

test('a void needs a reason', async () => {
  const { phone } = await setUpPhone();
  const { id } = await phone.record();

  await expect(phone.call('voidEntries', { ids: [id], reason: ' ' })).rejects.toMatchObject({
    code: 'void_reason_required',
  });
});

test("an entry moved to another field gets that field's rate", async () => {
  const { phone, office, boxTask } = await setUpPhone();
  const field = office.addField({ name: 'Block 7' });
  office.addRate({ taskId: boxTask.id, fieldId: field.id, pricePerUnit: '1.5000' });
  await phone.sync();
  const entry = await phone.record({ quantity: '10' });

  const session = await moveEntry(phone, entry, { fieldId: field.id });

  expect(await phone.call('getEntry', entry.id)).toMatchObject({
    sessionId: session.id,
    amount: '15.00',
  });
});

test('a move carries the quantity from one session total to the other', async () => {
  const { phone } = await setUpPhone();

  const session = await moveEntry(phone, await phone.record(), { date: '2020-01-01' });

  expect(await phone.getTotals()).toEqual({ entryCount: 0, quantity: '0.000' });
  expect(await phone.getTotals(session.id)).toEqual({ entryCount: 1, quantity: '12.000' });
});

test('two moves to the same target share a session', async () => {
  const { phone } = await setUpPhone();

  const first = await moveEntry(phone, await phone.record(), { date: '2020-01-01' });
  const second = await moveEntry(phone, await phone.record(), { date: '2020-01-01' });

  expect(second.id).toBe(first.id);
});

test('moving a synced entry reaches the server', async () => {
  const { phone, server } = await setUpPhone();
  const entry = await phone.record();
  await phone.sync();

  const session = await moveEntry(phone, entry, { date: '2020-01-01' });
  await phone.sync();

  expect(getEntries(server)).toMatchObject([{ id: entry.id, sessionId: session.id }]);
});

test('a move to a task of another unit is refused and leaves no session behind', async () => {
  const { phone, weightTask } = await setUpPhone();

  const move = moveEntry(phone, await phone.record(), { taskId: weightTask.id });

  await expect(move).rejects.toMatchObject({ code: 'unit_mismatch' });
  expect(await phone.call('listSessions', {})).toHaveLength(1);
});

test('a closed session accepts no new entry', async () => {
  const { phone } = await setUpPhone();

  await phone.call('closeSession', phone.session.id);

  await expect(phone.record()).rejects.toMatchObject({ code: 'session_closed' });
});

test('a session can be reopened on the day it was closed', async () => {
  const { phone } = await setUpPhone();
  await phone.call('closeSession', phone.session.id);

  await phone.call('reopenSession', phone.session.id);

  expect(await phone.record()).toMatchObject({ sessionId: phone.session.id });
});

test('a session cannot be reopened on a later day', async () => {
  const { phone } = await setUpPhone();
  await phone.call('closeSession', phone.session.id);

  phone.services.system.shiftClock(2 * DAY_MILLISECONDS);

  await expect(phone.call('reopenSession', phone.session.id)).rejects.toMatchObject({
    code: 'session_not_reopenable',
  });
});
