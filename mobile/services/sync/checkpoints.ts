/**
 * Detects a server that was restored from a backup. Each request carries a new checkpoint, which
 * the server commits with the request's writes, and the last one that succeeded. A server that
 * lacks the latter has lost data. A lost response only leaves the server ahead, which is harmless.
 */
import type { Checkpoints } from '../api/client';
import { RefusalError } from '../api/errors';
import type { Database } from '../database/database';
import { getSyncProgress, updateSyncProgress } from '../database/sync-progress';
import type { SyncContext } from './context';
import { requeueRetainedRows } from './retention';

/** Resolves after the checkpoint is stored, so nothing relies on a response that it does not cover. */
export async function sendWithCheckpoint<Response>(
  database: Database,
  send: (checkpoints: Checkpoints) => Promise<Response>,
): Promise<Response> {
  const checkpoints = await database.write(async (db) => {
    const { acknowledgedCheckpoint, issuedCheckpoint } = await getSyncProgress(db);
    await updateSyncProgress(db, { issuedCheckpoint: issuedCheckpoint + 1 });
    return { checkpoint: acknowledgedCheckpoint, nextCheckpoint: issuedCheckpoint + 1 };
  });
  const response = await send(checkpoints);
  await database.write((db) =>
    updateSyncProgress(db, { acknowledgedCheckpoint: checkpoints.nextCheckpoint }),
  );
  return response;
}

export function isServerRestored(error: unknown): boolean {
  return error instanceof RefusalError && error.code === 'server_restored';
}

/** The checkpoint is reset last, so after a crash the server reports the restore again. */
export async function prepareRecovery(context: SyncContext): Promise<void> {
  await requeueRetainedRows(context);
  await context.database.write((db) =>
    updateSyncProgress(db, { acknowledgedCheckpoint: 0, needsFullDownload: true }),
  );
}
