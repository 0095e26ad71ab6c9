/** Tables that this phone writes and uploads. `sequence` is the order of creation. */
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ClockEventKind } from '../../../domain/crew-clock';
import type {
  EntrySource,
  IdentificationMethod,
  MassUnit,
  SyncState,
  TagKind,
} from '../../../domain/records';
import { amount, quantity, uploadColumns } from './columns';

export const workSessions = sqliteTable(
  'work_sessions',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    supervisorId: text().notNull(),
    fieldId: text().notNull(),
    costCenterId: text().notNull(),
    taskId: text().notNull(),
    contractorFilter: text(),
    allCrews: integer({ mode: 'boolean' }).notNull(),
    date: text().notNull(),
    status: text({ enum: ['open', 'closed'] }).notNull(),
    createdAt: text().notNull(),
    closedAt: text(),
    ...uploadColumns,
  },
  (table) => [
    index('work_sessions_date').on(table.date),
    index('work_sessions_sync_state').on(table.syncState),
    index('work_sessions_retain_until').on(table.retainUntil),
  ],
);

export const yieldEntries = sqliteTable(
  'yield_entries',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    sessionId: text()
      .notNull()
      .references(() => workSessions.id),
    workerId: text().notNull(),
    taskId: text().notNull(),
    unitId: text().notNull(),
    groupId: text(),
    quantity: quantity().notNull(),
    originalQuantity: quantity(),
    source: text().$type<EntrySource>().notNull(),
    grossWeight: quantity(),
    tare: quantity(),
    scaleDeviceId: text(),
    identificationMethod: text().$type<IdentificationMethod>().notNull(),
    tagValue: text(),
    rateId: text(),
    amount: amount(),
    currency: text(),
    capturedAt: text().notNull(),
    status: text({ enum: ['active', 'voided'] }).notNull(),
    voidReason: text(),
    ...uploadColumns,
  },
  (table) => [
    index('yield_entries_session').on(table.sessionId),
    index('yield_entries_session_worker').on(table.sessionId, table.workerId),
    index('yield_entries_worker').on(table.workerId),
    index('yield_entries_group')
      .on(table.groupId)
      .where(sql`group_id IS NOT NULL`),
    index('yield_entries_sync_state').on(table.syncState),
    index('yield_entries_synced_at').on(table.syncedAt),
    index('yield_entries_retain_until').on(table.retainUntil),
  ],
);

export const clockEvents = sqliteTable(
  'clock_events',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    supervisorId: text().notNull(),
    workerId: text().notNull(),
    kind: text().$type<ClockEventKind>().notNull(),
    occurredAt: text().notNull(),
    workDate: text().notNull(),
    status: text({ enum: ['active', 'voided'] }).notNull(),
    ...uploadColumns,
  },
  (table) => [
    index('clock_events_occurred_at').on(table.occurredAt),
    index('clock_events_worker').on(table.workerId, table.occurredAt),
    index('clock_events_sync_state').on(table.syncState),
    index('clock_events_retain_until').on(table.retainUntil),
  ],
);

/** The upload queue of workers added in the field. Each also has a row in `workers`. */
export const provisionalWorkers = sqliteTable(
  'provisional_workers',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    fullName: text().notNull(),
    nationalId: text(),
    contractorId: text(),
    supervisorId: text().notNull(),
    ...uploadColumns,
  },
  (table) => [index('provisional_workers_sync_state').on(table.syncState)],
);

export const tagLinks = sqliteTable(
  'tag_links',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    workerId: text().notNull(),
    kind: text().$type<TagKind>().notNull(),
    value: text().notNull(),
    expectedHolderId: text(),
    linkedBy: text().notNull(),
    linkedAt: text().notNull(),
    /** The holder that the server reported, while `syncError` is `tag_in_use`. */
    actualHolderId: text(),
    ...uploadColumns,
  },
  (table) => [
    index('tag_links_sync_state').on(table.syncState),
    index('tag_links_retain_until').on(table.retainUntil),
  ],
);

/** One row. It is in SQLite so that it commits together with the rows it describes. */
export const syncProgress = sqliteTable('sync_progress', {
  id: integer().primaryKey(),
  /** The checkpoint of the last request that succeeded. */
  acknowledgedCheckpoint: integer().notNull().default(0),
  /** The checkpoint of the last request that was sent. */
  issuedCheckpoint: integer().notNull().default(0),
  needsFullDownload: integer({ mode: 'boolean' }).notNull().default(true),
  lastSyncAt: text(),
});

/** At most one row: the gross weight of a saved load that has not been seen leaving the scale. */
export const recordedLoad = sqliteTable('recorded_load', {
  value: text().notNull(),
  unit: text().$type<MassUnit>().notNull(),
});

// Triggers on `yield_entries` maintain the tables below, so no total scans the entries.

export const sessionTotals = sqliteTable('session_totals', {
  sessionId: text()
    .primaryKey()
    .references(() => workSessions.id, { onDelete: 'cascade' }),
  entryCount: integer().notNull(),
  quantity: quantity().notNull(),
});

export const workerTotals = sqliteTable(
  'worker_totals',
  {
    sessionId: text()
      .notNull()
      .references(() => workSessions.id, { onDelete: 'cascade' }),
    workerId: text().notNull(),
    entryCount: integer().notNull(),
    quantity: quantity().notNull(),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.workerId] })],
);

export const syncStateCounts = sqliteTable('sync_state_counts', {
  syncState: text().$type<SyncState>().primaryKey(),
  entryCount: integer().notNull(),
});
