import { eq, gte } from 'drizzle-orm';

import type { SyncState } from '../../domain/records';
import type { Queries } from './database';
import { clockEvents, provisionalWorkers, syncStateCounts, tagLinks, yieldEntries } from './schema';

export interface SyncCounts {
  /** Entries that are waiting to be uploaded. */
  pendingCount: number;
  /** Entries that the server refused. */
  errorCount: number;
  pendingClockEventCount: number;
  refusedClockEventCount: number;
  pendingTagLinkCount: number;
  /** Tag links that need the supervisor's decision. */
  refusedTagLinkCount: number;
  /** These two count workers added in the field. */
  pendingWorkerCount: number;
  refusedWorkerCount: number;
}

export async function getSyncCounts(db: Queries): Promise<SyncCounts> {
  const rows = await db.select().from(syncStateCounts);
  const getEntryCount = (syncState: SyncState) =>
    rows.find((row) => row.syncState === syncState)?.entryCount ?? 0;
  return {
    pendingCount: getEntryCount('pending'),
    errorCount: getEntryCount('error'),
    pendingClockEventCount: await db.$count(clockEvents, eq(clockEvents.syncState, 'pending')),
    refusedClockEventCount: await db.$count(clockEvents, eq(clockEvents.syncState, 'error')),
    pendingTagLinkCount: await db.$count(tagLinks, eq(tagLinks.syncState, 'pending')),
    refusedTagLinkCount: await db.$count(tagLinks, eq(tagLinks.syncState, 'error')),
    pendingWorkerCount: await db.$count(
      provisionalWorkers,
      eq(provisionalWorkers.syncState, 'pending'),
    ),
    refusedWorkerCount: await db.$count(
      provisionalWorkers,
      eq(provisionalWorkers.syncState, 'error'),
    ),
  };
}

export async function countEntriesSyncedSince(db: Queries, timestamp: string): Promise<number> {
  return db.$count(yieldEntries, gte(yieldEntries.syncedAt, timestamp));
}
