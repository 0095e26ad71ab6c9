/**
 * Invariant: once the phone has shown "saved", the entry reaches the server exactly once in its
 * newest version, or stays on the phone with a visible reason. docs/sync.md numbers the rules.
 */
import { toTimestamp } from '../../domain/dates';
import type { Schemas } from '../api/client';
import { updateSyncProgress } from '../database/sync-progress';
import { getSyncCounts } from '../database/sync-status';
import { isServerRestored, prepareRecovery } from './checkpoints';
import type { SyncContext } from './context';
import { downloadMasterData } from './download';
import { pruneExpiredRows } from './retention';
import type { SyncOptions } from './scheduler';
import { uploadRecords } from './upload-records';
import { uploadTagLinks } from './upload-tag-links';

async function exchangeData(context: SyncContext, { retryRefused }: SyncOptions): Promise<void> {
  const { hasRefusals } = await uploadRecords(context, 'pending');
  // A refused entry is sent again with the names that the office needs in order to map it.
  if (hasRefusals || retryRefused) await uploadRecords(context, 'error');
  await uploadTagLinks(context);
  await downloadMasterData(context);
}

/** Uploads, downloads, and returns the renewed token. It is safe to interrupt at any point. */
export async function synchronize(
  context: SyncContext,
  options: SyncOptions,
): Promise<Schemas['SupervisorToken']> {
  const { database, client, system } = context;
  try {
    await exchangeData(context, options);
  } catch (error) {
    if (!isServerRestored(error)) throw error;
    await prepareRecovery(context);
    await exchangeData(context, { retryRefused: true });
  }
  const counts = await database.read(getSyncCounts);
  const response = await client.refreshToken({
    appVersion: system.appVersion,
    pendingCount: counts.pendingCount + counts.pendingClockEventCount,
    deviceTime: toTimestamp(system.getTime()),
  });
  await pruneExpiredRows(context, response.expiresAt);
  const lastSyncAt = toTimestamp(system.getTime());
  await database.write((db) => updateSyncProgress(db, { lastSyncAt }));
  return response;
}
