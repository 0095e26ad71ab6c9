/** Synced rows stay for 90 days, by the server's clock, in case the server restores a backup. */
import { DAY_MILLISECONDS, toTimestamp } from '../../domain/dates';
import { SIGN_IN_MILLISECONDS } from '../../domain/sign-in-lifetime';
import { CHUNK_SIZE, type Database, type Queries } from '../database/database';
import {
  pruneChunk,
  requeueChunk,
  UPLOAD_TABLES,
  type UploadOutcome,
  type UploadTable,
} from '../database/upload-queue';
import type { SyncContext } from './context';

const RETENTION_MILLISECONDS = 90 * DAY_MILLISECONDS;

/** `errorCode` is null when the server accepted the row. */
export function createOutcome(context: SyncContext, errorCode: string | null): UploadOutcome {
  if (errorCode !== null) {
    return { syncState: 'error', syncError: errorCode, syncedAt: null, retainUntil: null };
  }
  return {
    syncState: 'synced',
    syncError: null,
    syncedAt: toTimestamp(context.system.getTime()),
    retainUntil: toTimestamp(Date.parse(context.tokenExpiresAt) + RETENTION_MILLISECONDS),
  };
}

/** Repeats `writeChunk`, one transaction at a time, and returns how many rows it changed in all. */
async function writeAllChunks(
  database: Database,
  writeChunk: (db: Queries, table: UploadTable) => Promise<number>,
): Promise<number> {
  let totalCount = 0;
  for (const table of UPLOAD_TABLES) {
    let rowCount;
    do {
      rowCount = await database.write((db) => writeChunk(db, table));
      totalCount += rowCount;
    } while (rowCount === CHUNK_SIZE);
  }
  return totalCount;
}

export async function pruneExpiredRows(
  context: SyncContext,
  newTokenExpiresAt: string,
): Promise<void> {
  const serverTime = toTimestamp(Date.parse(newTokenExpiresAt) - SIGN_IN_MILLISECONDS);
  const rowCount = await writeAllChunks(context.database, (db, table) =>
    pruneChunk(db, table, serverTime),
  );
  if (rowCount > 0) context.onChange('records');
}

/** Makes every retained row pending again. */
export async function requeueRetainedRows(context: SyncContext): Promise<void> {
  await writeAllChunks(context.database, requeueChunk);
  context.onChange('records');
}
