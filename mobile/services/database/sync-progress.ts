import type { Queries } from './database';
import { syncProgress } from './schema';

export type SyncProgress = Omit<typeof syncProgress.$inferSelect, 'id'>;

export async function getSyncProgress(db: Queries): Promise<SyncProgress> {
  const progress = await db.select().from(syncProgress).get();
  if (!progress) throw new Error('sync_progress has no row, although a migration inserts one');
  return progress;
}

export async function updateSyncProgress(
  db: Queries,
  changes: Partial<SyncProgress>,
): Promise<void> {
  await db.update(syncProgress).set(changes);
}
