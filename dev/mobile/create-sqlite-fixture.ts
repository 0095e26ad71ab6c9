/** Writes a populated database of the current schema, which later releases must be able to open. */
import { MIGRATIONS } from '@yieldband/mobile/services/database/migrate';
import { entriesApi } from '@yieldband/mobile/store/api/entries';
import { sessionsApi } from '@yieldband/mobile/store/api/sessions';
import { workersApi } from '@yieldband/mobile/store/api/workers';
import { signIn } from '@yieldband/mobile/store/auth-thunks';
import { createStore } from '@yieldband/mobile/store/store';
import { syncNow } from '@yieldband/mobile/store/sync-thunks';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bulkEntriesApi } from './fakes/bulk-entries-api';
import { createLibsqlDriver } from './fakes/libsql-driver';
import { createFakeNetwork } from './fakes/network';
import { createFakeStorage } from './fakes/storage';
import { createFakeSystem } from './fakes/system';
import { createTestFarm } from './in-memory-server/test-farm';

const OUTPUT_PATH = path.resolve(
  __dirname,
  `../../mobile/tests/data/fixtures/schema-${MIGRATIONS.length}.db`,
);

/** 20 synced entries, of which one is voided, then a new worker with a tag and 500 pending ones. */
async function createFixture(directory: string): Promise<void> {
  const { server, credentials, field, costCenter, boxTask, rosa } = createTestFarm();
  const sqlite = createLibsqlDriver(directory);
  const { dispatch } = createStore({
    http: server.createHttp(),
    sqlite,
    storage: createFakeStorage(),
    secureStorage: createFakeStorage(),
    network: createFakeNetwork(),
    system: createFakeSystem(),
  });
  await dispatch(signIn(credentials)).unwrap();
  await dispatch(syncNow());

  const choices = {
    fieldId: field.id,
    costCenterId: costCenter.id,
    taskId: boxTask.id,
    contractorFilter: null,
    allCrews: true,
    date: '2027-01-10',
  };
  const session = await dispatch(sessionsApi.endpoints.createSession.initiate(choices)).unwrap();
  const saveEntries = (workerId: string, length: number) => {
    const entry = {
      workerId,
      quantity: '2',
      source: 'manual',
      identificationMethod: 'list',
    } as const;
    const entries = Array.from({ length }, () => entry);
    return dispatch(
      bulkEntriesApi.endpoints.saveEntries.initiate({ sessionId: session.id, entries }),
    ).unwrap();
  };
  await saveEntries(rosa.id, 19);
  const ids = (await saveEntries(rosa.id, 1)).map(({ id }) => id);
  await dispatch(entriesApi.endpoints.voidEntries.initiate({ ids, reason: 'Undone' })).unwrap();
  await dispatch(syncNow());

  const tag = { kind: 'nfc', value: '04112233445566' } as const;
  const newWorker = { fullName: 'Diego Huanca', contractorId: null, tag };
  const worker = await dispatch(workersApi.endpoints.addWorker.initiate(newWorker)).unwrap();
  await saveEntries(worker.id, 500);

  const connection = await sqlite.open(`company-${server.state.company.id}.db`);
  await connection.execute('VACUUM INTO ?', [OUTPUT_PATH]);
}

const directory = mkdtempSync(path.join(tmpdir(), 'yieldband-fixture-'));
void createFixture(directory).finally(() => rmSync(directory, { recursive: true }));
