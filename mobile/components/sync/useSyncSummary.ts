import { useGetSyncCountsQuery } from '../../store/api/sync';
import { useAppSelector } from '../../store/hooks';

interface SyncSummary {
  pendingEntryCount: number;
  /** Entries, clock events, tag links and new workers that are waiting to be uploaded. */
  pendingCount: number;
  /** Those that the server refused. */
  refusedCount: number;
}

export function useSyncSummary(): SyncSummary {
  const hasDatabase = useAppSelector((state) => state.auth.companyId !== null);
  const { data: counts } = useGetSyncCountsQuery(undefined, { skip: !hasDatabase });
  if (!counts) {
    return { pendingEntryCount: 0, pendingCount: 0, refusedCount: 0 };
  }
  return {
    pendingEntryCount: counts.pendingCount,
    pendingCount:
      counts.pendingCount +
      counts.pendingClockEventCount +
      counts.pendingTagLinkCount +
      counts.pendingWorkerCount,
    refusedCount:
      counts.errorCount +
      counts.refusedClockEventCount +
      counts.refusedTagLinkCount +
      counts.refusedWorkerCount,
  };
}
