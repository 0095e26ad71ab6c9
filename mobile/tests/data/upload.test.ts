import { DAY_MILLISECONDS } from '../../domain/dates';
import { signOut } from '../../store/auth-thunks';
import { setUpPhone } from '../support/headless-phone';
import { getEntries, getUploads, interceptNextResponse } from '../support/server-inspection';

test('a sync stores the entry on the server and marks it synced', async () => {
  const { phone, server } = await setUpPhone();
  const { id } = await phone.record();

  await phone.sync();

  expect(getEntries(server)).toMatchObject([{ id, quantity: '12.000' }]);
  expect(await phone.call('getEntry', id)).toMatchObject({ syncState: 'synced' });
});

test('entries go up in batches of 200, each with its session', async () => {
  const { phone, server } = await setUpPhone();
  await phone.recordMany(450);

  await phone.sync();

  const sizes = getUploads(server).map(({ body }) => [body.entries.length, body.sessions.length]);
  expect(sizes).toEqual([
    [200, 1],
    [200, 1],
    [50, 1],
  ]);
});

test('a closed session is uploaded without any new entry', async () => {
  const { phone, server } = await setUpPhone();
  await phone.sync();
  await phone.call('closeSession', phone.session.id);

  await phone.sync();

  expect(server.state.sessions[phone.session.id].status).toBe('closed');
});

test('an edit made during an upload is not lost', async () => {
  const { phone, server } = await setUpPhone();
  const { id } = await phone.record({ quantity: '12' });
  interceptNextResponse(server, '/sync/entries', async (response) => {
    await phone.call('editEntry', { id, quantity: '15' });
    return response;
  });

  await phone.sync();
  expect(await phone.call('getEntry', id)).toMatchObject({ syncState: 'pending' });

  await phone.sync();
  expect(getEntries(server)).toMatchObject([{ id, quantity: '15.000' }]);
});

test('200 entries whose response was lost stay pending and are stored once', async () => {
  const { phone, server } = await setUpPhone();
  await phone.recordMany(200);
  interceptNextResponse(server, '/sync/entries', () => null);

  await phone.sync();
  expect(await phone.call('getSyncCounts')).toMatchObject({ pendingCount: 200 });

  await phone.sync();
  expect(await phone.call('getSyncCounts')).toMatchObject({ pendingCount: 0 });
  expect(getEntries(server)).toHaveLength(200);
});

test.each([
  ['a 500', { status: 500, data: 'Internal Server Error' }],
  ['a 401', { status: 401, data: { code: 'unauthenticated', message: 'Expired' } }],
  ['a 200 with HTML', { status: 200, data: '<html>Sign in to the Wi-Fi</html>' }],
  [
    'a 200 without results',
    { status: 200, data: { workerResults: [], sessionResults: [], entryResults: [] } },
  ],
])('entries are still pending after %s and a restart', async (_, refusal) => {
  const { phone, server } = await setUpPhone();
  await phone.recordMany(3);
  server.refusal = refusal;

  await phone.sync();
  await phone.restart();

  expect(await phone.call('getSyncCounts')).toMatchObject({ pendingCount: 3, errorCount: 0 });
});

async function setUpRefusedEntry() {
  const farm = await setUpPhone();
  const entry = await farm.phone.record({ workerId: farm.mateo.id });
  const { master } = farm.server.state;
  master.workers = master.workers.filter(({ id }) => id !== farm.mateo.id);
  return { ...farm, entry };
}

test('one refused entry in 200 fails alone and shows its error', async () => {
  const { phone, server, entry } = await setUpRefusedEntry();
  await phone.recordMany(199);

  await phone.sync();
  await phone.sync();

  expect(getEntries(server)).toHaveLength(199);
  expect(await phone.call('listRefusedEntries')).toMatchObject([
    { id: entry.id, syncError: 'unknown_worker' },
  ]);
});

test('a refused entry is reported with the names that the phone knew', async () => {
  const { phone, server, entry } = await setUpRefusedEntry();

  await phone.sync();

  expect(server.state.refusedEntries[entry.id].knownNames).toEqual({
    worker: 'Mateo Rojas',
    field: 'Block 4',
    costCenter: 'Harvest 2027',
    task: 'Cherry picking',
    unit: 'box',
    supervisor: 'Elena Soto',
  });
});

test('a refused entry becomes synced once the office has fixed the cause', async () => {
  const { phone, office, mateo, entry } = await setUpRefusedEntry();
  await phone.sync();
  office.addWorker({ id: mateo.id, fullName: mateo.fullName });

  await phone.sync();

  expect(await phone.call('getEntry', entry.id)).toMatchObject({
    syncState: 'synced',
    syncError: null,
  });
});

test('create, edit, void and two syncs at once leave one voided row', async () => {
  const { phone, server } = await setUpPhone();
  const { id } = await phone.record();
  await phone.call('editEntry', { id, quantity: '15' });
  await phone.call('voidEntries', { ids: [id], reason: 'Wrong crew' });

  await Promise.all([phone.sync(), phone.sync()]);

  expect(getEntries(server)).toMatchObject([{ id, status: 'voided', quantity: '15.000' }]);
  expect(getUploads(server)).toHaveLength(1);
});

test('a void made after the clock went back a day wins', async () => {
  const { phone, server } = await setUpPhone();
  const { id } = await phone.record();
  await phone.sync();
  phone.services.system.shiftClock(-DAY_MILLISECONDS);
  await phone.call('voidEntries', { ids: [id], reason: 'Wrong crew' });

  await phone.sync();

  expect(getEntries(server)).toMatchObject([{ status: 'voided' }]);
});

test('30 pending entries survive a change of supervisor and keep their author', async () => {
  const { phone, server, office, credentials, supervisor } = await setUpPhone();
  office.addSupervisor('pablo.vera', { name: 'Pablo Vera' });
  await phone.recordMany(30);

  await phone.store.dispatch(signOut());
  await phone.signIn({ ...credentials, username: 'pablo.vera' });

  expect(getEntries(server)).toHaveLength(30);
  expect(Object.values(server.state.sessions)).toMatchObject([{ supervisorId: supervisor.id }]);
});

test('a sync that finishes after a sign-out does not sign the supervisor in again', async () => {
  const { phone, server } = await setUpPhone();
  interceptNextResponse(server, '/sync/entries', async (response) => {
    await phone.store.dispatch(signOut());
    return response;
  });

  await phone.sync();
  await phone.restart();

  expect(phone.state.auth.status).toBe('signedOut');
});
