import { listRefusedEntries } from '@yieldband/mobile/services/database/entries';
import { getSyncCounts } from '@yieldband/mobile/services/database/sync-status';
import { entriesApi } from '@yieldband/mobile/store/api/entries';
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { checkConsistency } from './checks';
import { Random } from './random';
import { createSimulation, recover } from './schedule';
import { startFaultServer } from './server';
import { recordEntries } from './supervisor-actions';

const DISCONNECT_API = `
  SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND pid <> pg_backend_pid()`;

const server = await startFaultServer();
after(() => server.stop());

/** A phone that has synced 3 entries, and a function that restores the backup taken after that. */
async function setUpBackup(context) {
  const simulation = await createSimulation(server, new Random(1), 1);
  const [phone] = simulation.phones;
  context.after(() => phone.dispose());
  await recover(simulation);
  await recordEntries(simulation, phone, 3);
  await phone.sync();

  const { databaseUrl } = server;
  const { stdout: input } = await execa('pg_dump', ['--format=custom', databaseUrl], {
    encoding: 'buffer',
  });
  const restoreArguments = ['--clean', '--single-transaction', `--dbname=${databaseUrl}`];
  const restore = async () => {
    await server.query(DISCONNECT_API, []);
    await execa('pg_restore', restoreArguments, { input });
  };
  return { simulation, phone, office: simulation.office, restore };
}

test('a phone sends again what pg_restore removed', async (context) => {
  const { simulation, phone, restore } = await setUpBackup(context);
  await recordEntries(simulation, phone, 250);
  await phone.sync();
  await restore();
  assert.equal((await simulation.office.getReportTotals()).entryCount, 3);

  await phone.sync();

  await checkConsistency(simulation);
});

test('the office can map an entry whose worker was created after the backup', async (context) => {
  const { simulation, phone, office, restore } = await setUpBackup(context);
  const { data: worker } = await office.http.post('/admin/workers', { fullName: 'Diego Huanca' });
  await phone.sync();
  const [{ id }] = simulation.ledger.listEntries();
  await phone.store.dispatch(entriesApi.endpoints.editEntry.initiate({ id, workerId: worker.id }));
  await phone.sync();
  await restore();

  await phone.sync();
  const [refusal] = (await office.http.get('/admin/refused-entries')).data.items;
  assert.equal(refusal.knownNames.worker, 'Diego Huanca');
  assert.equal((await phone.read(listRefusedEntries))[0].syncError, 'unknown_worker');

  const [target] = (await office.getMasterData()).workers;
  await office.http.post(`/admin/refused-entries/${id}/map`, { targetId: target.id });
  await phone.sync();
  assert.equal((await phone.read(getSyncCounts)).errorCount, 0);
});
