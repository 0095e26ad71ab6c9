import type { Schemas } from '../api/client';
import { TransportError } from '../api/errors';
import { CHUNK_SIZE, type Database, type Queries } from '../database/database';
import {
  followWorkerMerge,
  listDownloadedIds,
  MASTER_TABLES,
  deactivateRows,
  upsertRows,
  upsertWorkers,
} from '../database/master-data-import';
import { companies } from '../database/schema';
import { getSyncProgress, updateSyncProgress } from '../database/sync-progress';
import { sendWithCheckpoint } from './checkpoints';
import type { SyncContext } from './context';

type MasterData = Schemas['MasterData'];

const TABLE_NAMES = Object.keys(MASTER_TABLES) as (keyof typeof MASTER_TABLES)[];

/** Uses one transaction per chunk, so a save waits for one chunk and not for the whole download. */
async function writeInChunks<Row>(
  database: Database,
  rows: Row[],
  writeChunk: (db: Queries, chunk: Row[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += CHUNK_SIZE) {
    await database.write((db) => writeChunk(db, rows.slice(start, start + CHUNK_SIZE)));
  }
}

async function storeRows(database: Database, data: MasterData): Promise<void> {
  for (const name of TABLE_NAMES) {
    if (name === 'workers') continue;
    await writeInChunks<MasterData[typeof name][number]>(database, data[name], (db, rows) =>
      upsertRows(db, MASTER_TABLES[name], rows),
    );
  }
  await writeInChunks(database, data.workers, upsertWorkers);
  for (const { id, mergedIntoId } of data.workers) {
    if (mergedIntoId !== null) await database.write((db) => followWorkerMerge(db, id));
  }
}

async function deactivateMissingRows(database: Database, data: MasterData): Promise<void> {
  for (const name of TABLE_NAMES) {
    const table = MASTER_TABLES[name];
    const serverIds = new Set(data[name].map(({ id }) => id));
    const localIds = await database.read((db) => listDownloadedIds(db, table));
    const missingIds = localIds.filter((id) => !serverIds.has(id));
    await writeInChunks(database, missingIds, (db, ids) => deactivateRows(db, table, ids));
  }
}

export async function downloadMasterData(context: SyncContext): Promise<void> {
  const { companyId, database, client, storage } = context;
  const lastPullKey = `lastPull:${companyId}`;
  const { needsFullDownload } = await database.read(getSyncProgress);
  if (needsFullDownload) await storage.removeItem(lastPullKey);

  const since = await storage.getItem(lastPullKey);
  const data = await sendWithCheckpoint(database, (checkpoints) =>
    client.downloadMasterData(since, checkpoints),
  );
  if (data.company.id !== companyId) {
    throw new TransportError(
      'invalid_response',
      `Expected company ${companyId}, got ${data.company.id}`,
    );
  }
  // Every master write moves `nextSince`, the company's own settings included.
  if (data.nextSince === since) return;

  await storeRows(database, data);
  if (since === null) await deactivateMissingRows(database, data);
  await database.write(async (db) => {
    await upsertRows(db, companies, [data.company]);
    await updateSyncProgress(db, { needsFullDownload: false });
  });
  context.onChange('masterData');
  // Sync rule 7: `lastPull` moves only after the rows that it covers have committed.
  await storage.setItem(lastPullKey, data.nextSince);
}
