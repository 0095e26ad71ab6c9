import { copyFileSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { createTestFarm } from '../../../dev/mobile/in-memory-server/test-farm';
import { createDatabase } from '../../services/database/database';
import { migrate, MIGRATIONS } from '../../services/database/migrate';
import { getSyncCounts } from '../../services/database/sync-status';
import { getSessionTotals } from '../../services/database/totals';
import { FIRST_CURSOR, readUploadBatch } from '../../services/database/upload-batch';
import { signIn } from '../../store/auth-thunks';
import { HeadlessPhone, setUpPhone } from '../support/headless-phone';
import { getRequests } from '../support/server-inspection';
import { createTemporaryDirectory, createTestDriver } from '../support/sqlite';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');
const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY);
const FILE_NAME = 'company-fixture.db';

function installFixture(name) {
  const directory = createTemporaryDirectory();
  copyFileSync(path.join(FIXTURE_DIRECTORY, name), path.join(directory, FILE_NAME));
  return createTestDriver(directory);
}

/** SQLite raises a limit that is below the file's size to that size. */
const setPageLimit = (phone, pageCount) =>
  phone.connection.execute(`PRAGMA max_page_count = ${pageCount}`, []);

test('the connection is durable and enforces foreign keys', async () => {
  const { phone } = await setUpPhone();

  const settings = await phone.connection.execute(
    'SELECT * FROM pragma_journal_mode, pragma_synchronous, pragma_foreign_keys',
    [],
  );

  expect(settings).toEqual([['wal', 2, 1]]);
});

test('a save on a full disk reports disk_full and stores nothing', async () => {
  const { phone } = await setUpPhone();
  await setPageLimit(phone, 1);

  await expect(phone.recordMany(50)).rejects.toMatchObject({ code: 'disk_full' });
  expect(await phone.getTotals()).toMatchObject({ entryCount: 0 });
});

test('saving works again once the disk has space', async () => {
  const { phone } = await setUpPhone();
  await setPageLimit(phone, 1);
  await expect(phone.recordMany(50)).rejects.toBeDefined();

  await setPageLimit(phone, 100_000);
  await phone.recordMany(50);

  expect(await phone.getTotals()).toMatchObject({ entryCount: 50 });
});

test('the current schema has a fixture', () => {
  expect(FIXTURE_NAMES).toContain(`schema-${MIGRATIONS.length}.db`);
});

test.each(FIXTURE_NAMES)('an upgrade from %s keeps its 500 pending entries', async (name) => {
  const database = createDatabase(installFixture(name), 'fixture');

  const { records } = await database.read((db) => readUploadBatch(db, 'pending', FIRST_CURSOR));

  expect(records.entries).toHaveLength(200);
  expect(await database.read(getSyncCounts)).toMatchObject({ pendingCount: 500 });
  expect(await database.read((db) => getSessionTotals(db, records.sessions[0].id))).toEqual({
    entryCount: 519,
    quantity: '1038.000',
  });
});

test('a migration that fails changes nothing and runs again', async () => {
  const connection = await installFixture(FIXTURE_NAMES[0]).open(FILE_NAME);
  const addColumn = 'ALTER TABLE yield_entries ADD note text';
  const failingMigration = `${addColumn} --> statement-breakpoint SELECT missing_column`;

  await expect(migrate(connection, [...MIGRATIONS, failingMigration])).rejects.toBeDefined();
  await migrate(connection, [...MIGRATIONS, addColumn]);

  expect(
    await connection.execute('SELECT count(*) FROM yield_entries WHERE note IS NULL', []),
  ).toEqual([[520]]);
});

test('sync waits for the migrations', async () => {
  const farm = createTestFarm();
  const phone = new HeadlessPhone(farm);
  phone.beforeStatement = (sql) =>
    sql.startsWith('PRAGMA user_version = 1') &&
    new Promise((resolve) => setTimeout(resolve, 1000));

  await phone.store.dispatch(signIn(farm.credentials));
  await jest.advanceTimersByTimeAsync(999);
  expect(getRequests(farm.server, '/sync/master')).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(1);
  expect(getRequests(farm.server, '/sync/master')).toHaveLength(1);
});
