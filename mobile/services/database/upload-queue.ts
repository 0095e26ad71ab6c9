/** What the tables with `uploadColumns` share. */
import { and, eq, gt, inArray, lt, notExists, sql, type SQL } from 'drizzle-orm';

import type { SyncState } from '../../domain/records';
import { CHUNK_SIZE, type Queries } from './database';
import { clockEvents, provisionalWorkers, tagLinks, workSessions, yieldEntries } from './schema';
import { PENDING } from './versions';

/** Entries come before sessions, so that a session is pruned after its entries. */
export const UPLOAD_TABLES = [
  provisionalWorkers,
  tagLinks,
  clockEvents,
  yieldEntries,
  workSessions,
];

export type UploadTable = (typeof UPLOAD_TABLES)[number];

export interface RowVersion {
  id: string;
  updatedAt: string;
}

export type UploadOutcome =
  | { syncState: 'synced'; syncError: null; syncedAt: string; retainUntil: string }
  | { syncState: 'error'; syncError: string; syncedAt: null; retainUntil: null };

export function matchQueued(
  table: UploadTable,
  syncState: SyncState,
  afterSequence: number,
): SQL | undefined {
  return and(eq(table.syncState, syncState), gt(table.sequence, afterSequence));
}

/** Sync rule 4: a row that was edited after it was sent has a newer `updatedAt`, and stays pending. */
export async function applyOutcome(
  db: Queries,
  table: UploadTable,
  sentVersions: RowVersion[],
  outcome: UploadOutcome,
): Promise<void> {
  const ids = sentVersions.map(({ id }) => id);
  const rows = await db
    .select({ id: table.id, updatedAt: table.updatedAt })
    .from(table)
    .where(inArray(table.id, ids));
  const storedVersions = new Map(rows.map(({ id, updatedAt }) => [id, updatedAt]));
  const unchangedIds = sentVersions
    .filter(({ id, updatedAt }) => storedVersions.get(id) === updatedAt)
    .map(({ id }) => id);
  await db.update(table).set(outcome).where(inArray(table.id, unchangedIds));
}

function selectChunk(db: Queries, table: UploadTable, condition: SQL | undefined) {
  return db.select({ sequence: table.sequence }).from(table).where(condition).limit(CHUNK_SIZE);
}

/** Makes a chunk of the synced rows pending again, and returns its size. */
export async function requeueChunk(db: Queries, table: UploadTable): Promise<number> {
  const rows = await db
    .update(table)
    .set(PENDING)
    .where(inArray(table.sequence, selectChunk(db, table, eq(table.syncState, 'synced'))))
    .returning({ sequence: table.sequence });
  return rows.length;
}

function matchPrunableSession(db: Queries): SQL | undefined {
  const entries = db
    .select({ one: sql`1` })
    .from(yieldEntries)
    .where(eq(yieldEntries.sessionId, workSessions.id));
  return and(eq(workSessions.status, 'closed'), notExists(entries));
}

/** Deletes a chunk of the expired rows, and returns its size. Only synced rows have `retainUntil`. */
export async function pruneChunk(
  db: Queries,
  table: UploadTable,
  serverTime: string,
): Promise<number> {
  const condition = and(
    lt(table.retainUntil, serverTime),
    table === workSessions ? matchPrunableSession(db) : undefined,
  );
  const rows = await db
    .delete(table)
    .where(inArray(table.sequence, selectChunk(db, table, condition)))
    .returning({ sequence: table.sequence });
  return rows.length;
}
