/** These count statements and read query plans, since timings would be unreliable. */
import { CHUNK_SIZE } from '../../services/database/database';
import { setUpPhone } from '../support/headless-phone';
import { getUploads } from '../support/server-inspection';

const LARGE_TABLE_SCAN =
  /^SCAN (yield_entries|workers|work_sessions|worker_totals|tag_links)\b(?!.*workers_relinked)/;

async function listLargeTableScans(phone, action) {
  phone.statements = [];
  await action();
  const scans = [];
  for (const { sql, parameters } of phone.statements) {
    // SQLite lists a scan for this, but ends it before the first row.
    if (sql.includes('where false')) continue;
    const plan = await phone.connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    if (plan.some((step) => LARGE_TABLE_SCAN.test(step.at(-1)))) scans.push(sql);
  }
  return scans;
}

test('identifying a worker, saving and reading the totals scan no table that grows', async () => {
  const { phone, rosa } = await setUpPhone();

  const scans = await listLargeTableScans(phone, async () => {
    await phone.findHolderName(rosa.nfcUid);
    await phone.call('getWorkerSummary', { sessionId: phone.session.id, workerId: rosa.id });
    await phone.record();
    await phone.getTotals();
    await phone.call('getSyncCounts');
    await phone.call('listEntries', { sessionId: phone.session.id });
  });

  expect(scans).toEqual([]);
});

test('a sync scans no table that grows', async () => {
  const { phone, office, rosa } = await setUpPhone();
  await phone.record();
  office.update('workers', rosa.id, { fullName: 'Rosa Quispe Luna' });

  expect(await listLargeTableScans(phone, () => phone.sync())).toEqual([]);
});

test('with 50,000 synced and 10 pending entries, only 10 are read and sent', async () => {
  const { phone, server, rosa } = await setUpPhone();
  await phone.connection.execute(
    `WITH RECURSIVE numbers (number) AS (SELECT 1 UNION ALL SELECT number + 1 FROM numbers LIMIT 50000)
     INSERT INTO yield_entries (id, session_id, worker_id, task_id, unit_id, quantity, source,
       identification_method, captured_at, status, updated_at, sync_state)
     SELECT number, ?, ?, '', '', 1000, 'manual', 'list', '', 'active', '', 'synced' FROM numbers`,
    [phone.session.id, rosa.id],
  );
  await phone.recordMany(10);
  phone.statements = [];

  await phone.sync();

  expect(Math.max(...phone.statements.map(({ rows }) => rows.length))).toBe(10);
  expect(getUploads(server).map(({ body }) => body.entries.length)).toEqual([10]);
});

test('a save during a download waits for one transaction', async () => {
  const { phone, office } = await setUpPhone();
  for (let number = 0; number < 5 * CHUNK_SIZE; number++)
    office.addWorker({ fullName: `Picker ${number}` });
  let save;
  phone.beforeStatement = (sql) => {
    if (sql.startsWith('insert into "workers"')) save ??= phone.record();
  };
  phone.statements = [];

  await phone.sync();
  await save;

  const tables = phone.statements.flatMap(
    ({ sql }) => sql.match(/^insert into "(\w+)"/)?.[1] ?? [],
  );
  expect(tables.slice(0, 3)).toEqual(['workers', 'yield_entries', 'workers']);
});
