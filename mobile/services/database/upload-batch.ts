import { and, eq, getTableColumns, inArray, notInArray, type SQL } from 'drizzle-orm';

import type { SyncState } from '../../domain/records';
import type { Schemas } from '../api/client';
import type { Queries } from './database';
import {
  clockEvents,
  costCenters,
  fields,
  provisionalWorkers,
  supervisors,
  tasks,
  units,
  workers,
  workSessions,
  yieldEntries,
} from './schema';
import { matchQueued, type RowVersion, type UploadTable } from './upload-queue';

/** The server's limit for each kind of record in one request. */
const BATCH_SIZE = 200;

/** Each kind of record that `POST /sync/entries` takes, by its name in the request. */
export const RECORD_KINDS = {
  workers: { table: provisionalWorkers, resultsName: 'workerResults' },
  sessions: { table: workSessions, resultsName: 'sessionResults' },
  entries: { table: yieldEntries, resultsName: 'entryResults' },
  clockEvents: { table: clockEvents, resultsName: 'clockEventResults' },
} as const;

export type RecordKind = keyof typeof RECORD_KINDS;

export type UploadRecords = {
  [Kind in RecordKind]: (NonNullable<Schemas['UploadRequest'][Kind]>[number] & RowVersion)[];
};

/** The last `sequence` that has been sent, for each kind. */
export type UploadCursor = Record<RecordKind, number>;

export const FIRST_CURSOR: UploadCursor = { workers: 0, sessions: 0, entries: 0, clockEvents: 0 };

export interface UploadBatch {
  records: UploadRecords;
  /** Null when this is the last batch. */
  nextCursor: UploadCursor | null;
}

function getSentColumns<Table extends UploadTable>(table: Table) {
  const { syncState, syncError, syncedAt, retainUntil, ...columns } = getTableColumns(table);
  return columns;
}

function selectSessions(db: Queries, condition: SQL | undefined, limit: number) {
  return db
    .select(getSentColumns(workSessions))
    .from(workSessions)
    .where(condition)
    .orderBy(workSessions.sequence)
    .limit(limit);
}

/** The names let the office map a refused entry whose references the server does not know. */
async function selectEntriesWithNames(db: Queries, condition: SQL | undefined, limit: number) {
  const rows = await db
    .select({
      entry: getSentColumns(yieldEntries),
      worker: workers.fullName,
      field: fields.name,
      costCenter: costCenters.name,
      task: tasks.name,
      unit: units.name,
      supervisor: supervisors.name,
    })
    .from(yieldEntries)
    .innerJoin(workSessions, eq(workSessions.id, yieldEntries.sessionId))
    .leftJoin(workers, eq(workers.id, yieldEntries.workerId))
    .leftJoin(fields, eq(fields.id, workSessions.fieldId))
    .leftJoin(costCenters, eq(costCenters.id, workSessions.costCenterId))
    .leftJoin(tasks, eq(tasks.id, yieldEntries.taskId))
    .leftJoin(units, eq(units.id, yieldEntries.unitId))
    .leftJoin(supervisors, eq(supervisors.id, workSessions.supervisorId))
    .where(condition)
    .orderBy(yieldEntries.sequence)
    .limit(limit);
  return rows.map(({ entry, ...knownNames }) => ({ ...entry, knownNames }));
}

function selectEntries(db: Queries, condition: SQL | undefined, limit: number) {
  return db
    .select(getSentColumns(yieldEntries))
    .from(yieldEntries)
    .where(condition)
    .orderBy(yieldEntries.sequence)
    .limit(limit);
}

async function selectClockEvents(db: Queries, condition: SQL | undefined, limit: number) {
  const rows = await db
    .select({
      event: getSentColumns(clockEvents),
      worker: workers.fullName,
      supervisor: supervisors.name,
    })
    .from(clockEvents)
    .leftJoin(workers, eq(workers.id, clockEvents.workerId))
    .leftJoin(supervisors, eq(supervisors.id, clockEvents.supervisorId))
    .where(condition)
    .orderBy(clockEvents.sequence)
    .limit(limit);
  return rows.map(({ event, ...knownNames }) => ({ ...event, knownNames }));
}

/** Reads the next records in `syncState`. Sync rule 3: every entry travels with its session. */
export async function readUploadBatch(
  db: Queries,
  syncState: SyncState,
  cursor: UploadCursor,
): Promise<UploadBatch> {
  const newWorkers = await db
    .select(getSentColumns(provisionalWorkers))
    .from(provisionalWorkers)
    .where(matchQueued(provisionalWorkers, syncState, cursor.workers))
    .orderBy(provisionalWorkers.sequence)
    .limit(BATCH_SIZE);
  // An entry or event must not arrive before its worker, who could be in the next batch.
  const limit = newWorkers.length < BATCH_SIZE ? BATCH_SIZE : 0;
  const select = syncState === 'error' ? selectEntriesWithNames : selectEntries;
  const entries = await select(db, matchQueued(yieldEntries, syncState, cursor.entries), limit);
  const events = await selectClockEvents(
    db,
    matchQueued(clockEvents, syncState, cursor.clockEvents),
    limit,
  );

  const sessionIds = [...new Set(entries.map(({ sessionId }) => sessionId))];
  const entrySessions = await selectSessions(db, inArray(workSessions.id, sessionIds), BATCH_SIZE);
  const otherSessions = await selectSessions(
    db,
    and(
      matchQueued(workSessions, syncState, cursor.sessions),
      notInArray(workSessions.id, sessionIds),
    ),
    BATCH_SIZE - entrySessions.length,
  );

  const records = {
    workers: newWorkers,
    sessions: [...entrySessions, ...otherSessions],
    entries,
    clockEvents: events,
  };
  const isLastBatch = Object.values(records).every((rows) => rows.length < BATCH_SIZE);
  const nextCursor = {
    workers: newWorkers.at(-1)?.sequence ?? cursor.workers,
    sessions: otherSessions.at(-1)?.sequence ?? cursor.sessions,
    entries: entries.at(-1)?.sequence ?? cursor.entries,
    clockEvents: events.at(-1)?.sequence ?? cursor.clockEvents,
  };
  return { records, nextCursor: isLastBatch ? null : nextCursor };
}
