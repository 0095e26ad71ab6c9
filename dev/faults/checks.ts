import type { Schemas } from '@yieldband/mobile/services/api/client';
import { MASTER_TABLES } from '@yieldband/mobile/services/database/master-data-import';
import {
  sessionTotals,
  workSessions,
} from '@yieldband/mobile/services/database/schema/field-records';
import { getSyncCounts } from '@yieldband/mobile/services/database/sync-status';
import assert from 'node:assert/strict';

import { readPhoneEntries, type ExpectedEntry } from './ledger';
import type { Phone } from './phone';
import { sortBy, type Simulation } from './simulation';

type MasterData = Schemas['MasterData'];

const SERVER_ENTRIES = `
  SELECT entry.id, entry.worker_id AS "workerId", entry.quantity, entry.status,
         session.supervisor_id AS "supervisorId", session.field_id AS "fieldId",
         session.cost_center_id AS "costCenterId", session.task_id AS "taskId", session.date::text
  FROM work_session session JOIN yield_entry entry ON entry.session_id = session.id
  WHERE session.company_id = $1`;

const SERVER_CLOCK_EVENTS = `
  SELECT id, supervisor_id AS "supervisorId", worker_id AS "workerId", kind, status,
         to_char(occurred_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "occurredAt",
         work_date::text AS "workDate"
  FROM clock_event WHERE company_id = $1`;

const SECONDS_IN_PAY_PERIODS = `
  SELECT coalesce(sum(paid_seconds), 0)::int AS seconds FROM worked_time
  WHERE company_id = $1
    AND EXISTS (SELECT FROM pay_period WHERE company_id = $1 AND work_date BETWEEN date_from AND date_to)`;

const sortById = <Row extends { id: string }>(rows: Row[]) => sortBy(rows, ({ id }) => id);

// The arithmetic and rate selection below deliberately share no code with the app or the server.

function toInteger(decimal: string, decimals: number): bigint {
  const [whole = '', fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

const sum = (values: bigint[]) => values.reduce((total, value) => total + value, 0n);

const sumQuantities = (rows: { quantity: string }[]) =>
  sum(rows.map(({ quantity }) => toInteger(quantity, 3)));

function calculateCents(entry: ExpectedEntry, { workers, rates }: MasterData): bigint | null {
  const contractorId = workers.find(({ id }) => id === entry.workerId)?.contractorId ?? null;
  const scopes = [
    [contractorId, entry.fieldId],
    [contractorId, null],
    [null, entry.fieldId],
    [null, null],
  ];
  const [rate] = scopes.flatMap(([scopeContractorId, scopeFieldId]) =>
    rates.filter(
      (candidate) =>
        candidate.taskId === entry.taskId &&
        candidate.contractorId === scopeContractorId &&
        candidate.fieldId === scopeFieldId &&
        candidate.validFrom <= entry.date,
    ),
  );
  if (!rate) return null;
  return (toInteger(entry.quantity, 3) * toInteger(rate.pricePerUnit, 4) + 50_000n) / 100_000n;
}

const listActiveEntries = ({ ledger }: Simulation, phone?: Phone) =>
  ledger.listEntries(phone).filter(({ status }) => status === 'active');

async function checkServerEntries({ server, ledger }: Simulation, { company }: MasterData) {
  const entries = await server.query<ExpectedEntry>(SERVER_ENTRIES, [company.id]);
  assert.deepEqual(sortById(entries), sortById(ledger.listEntries()));
}

async function checkReportTotals(simulation: Simulation, data: MasterData) {
  const totals = await simulation.office.getReportTotals();
  const entries = listActiveEntries(simulation);
  const cents = entries.map((entry) => calculateCents(entry, data));
  assert.deepEqual(
    {
      entryCount: totals.entryCount,
      unpricedEntryCount: totals.unpricedEntryCount,
      quantity: sumQuantities(totals.quantities),
      cents: sum(totals.amounts.map(({ amount }) => toInteger(amount, 2))),
    },
    {
      entryCount: entries.length,
      unpricedEntryCount: cents.filter((value) => value === null).length,
      quantity: sumQuantities(entries),
      cents: sum(cents.map((value) => value ?? 0n)),
    },
  );
}

async function checkServerClockEvents({ server, ledger }: Simulation, { company }: MasterData) {
  const events = await server.query<{ id: string }>(SERVER_CLOCK_EVENTS, [company.id]);
  assert.deepEqual(sortById(events), sortById(ledger.listClockEvents()));
}

/** The server updates hours upload by upload. Pairing all events at once must give the same. */
async function checkWorkedTime({ office }: Simulation, { company }: MasterData) {
  const { data } = await office.http.get(`/faults/worked-time/${company.id}`);
  assert.deepEqual(data.stored, data.fresh);
}

/** Whatever arrived around a closing is paid once: in that period, or as an adjustment. */
async function checkPayPeriods(simulation: Simulation, data: MasterData) {
  const totals = await simulation.office.listPayTotals();
  const [worked] = await simulation.server.query<{ seconds: number }>(SECONDS_IN_PAY_PERIODS, [
    data.company.id,
  ]);
  assert.deepEqual(
    {
      cents: sum(totals.map(({ pay }) => toInteger(pay, 2))),
      seconds: sum(totals.map((total) => BigInt(total.paidSeconds + total.retroactiveSeconds))),
    },
    {
      cents: sum(listActiveEntries(simulation).map((entry) => calculateCents(entry, data) ?? 0n)),
      seconds: BigInt(worked?.seconds ?? 0),
    },
  );
}

async function checkPhoneRecords(simulation: Simulation) {
  for (const phone of simulation.phones) {
    assert.deepEqual(
      sortById(await readPhoneEntries(phone)),
      sortById(simulation.ledger.listEntries(phone)),
    );
    const unsyncedCounts = Object.entries(await phone.read(getSyncCounts)).filter(
      ([, count]) => count > 0,
    );
    assert.deepEqual(unsyncedCounts, []);
    const totals = await phone.read((db) => db.select().from(sessionTotals));
    assert.equal(sumQuantities(totals), sumQuantities(listActiveEntries(simulation, phone)));
  }
}

async function checkSessionStatuses({ server, phones }: Simulation, { company }: MasterData) {
  const { id, status } = workSessions;
  const phoneSessions = await Promise.all(
    phones.map((phone) => phone.read((db) => db.select({ id, status }).from(workSessions))),
  );
  const serverSessions = await server.query<{ id: string }>(
    'SELECT id, status FROM work_session WHERE company_id = $1',
    [company.id],
  );
  assert.deepEqual(sortById(serverSessions), sortById(phoneSessions.flat()));
}

async function checkPhoneMasterData({ phones }: Simulation, data: MasterData) {
  for (const phone of phones) {
    for (const [name, table] of Object.entries(MASTER_TABLES)) {
      const serverRows = sortById<{ id: string }>(data[name as keyof typeof MASTER_TABLES]);
      const phoneRows = sortById(
        await phone.read<{ id: string }[]>((db) => db.select().from(table)),
      );
      // Each side has columns of its own. Filling those in from the other compares the rest.
      assert.deepEqual(
        phoneRows.map((row, index) => ({ ...serverRows[index], ...row })),
        serverRows.map((row, index) => ({ ...phoneRows[index], ...row })),
      );
    }
  }
}

const CHECKS = [
  checkServerEntries,
  checkReportTotals,
  checkServerClockEvents,
  checkWorkedTime,
  checkPayPeriods,
  checkPhoneRecords,
  checkSessionStatuses,
  checkPhoneMasterData,
];

/** Throws unless the server, the phones and the ledger agree. */
export async function checkConsistency(simulation: Simulation): Promise<void> {
  const data = await simulation.office.getMasterData();
  for (const check of CHECKS) {
    await check(simulation, data).catch((error: unknown) => {
      throw new Error(`${check.name} failed`, { cause: error });
    });
  }
}
