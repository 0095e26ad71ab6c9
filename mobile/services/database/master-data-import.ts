/** The writes of a download. Each takes at most one chunk of rows. */
import { and, eq, getTableColumns, inArray, ne, notInArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { Worker } from '../../domain/records';
import { getWorkerSearchText } from '../../domain/search';
import type { Queries } from './database';
import {
  clockEvents,
  type companies,
  contractors,
  costCenters,
  fields,
  provisionalWorkers,
  rates,
  supervisors,
  tagLinks,
  tasks,
  units,
  workers,
  yieldEntries,
} from './schema';
import { replayUnsyncedLinks, SERVER_TAG_PROPERTIES } from './tag-links';
import { getWorker, TAG_PROPERTIES } from './workers';

/** By their names in the download. Units come before tasks, which are read joined to them. */
export const MASTER_TABLES = {
  supervisors,
  units,
  tasks,
  fields,
  costCenters,
  contractors,
  rates,
  workers,
};

export type MasterTable = (typeof MASTER_TABLES)[keyof typeof MASTER_TABLES];

export async function upsertRows<Table extends MasterTable | typeof companies>(
  db: Queries,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const assignments = Object.keys(getTableColumns(table))
    .filter((name) => name !== 'id')
    .map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]);
  await db
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: table.id, set: Object.fromEntries(assignments) });
}

/** A moved tag's previous holder can be in a later chunk, and no tag may identify two workers. */
async function releaseTags(db: Queries, newHolders: Worker[]): Promise<void> {
  for (const kind of ['nfc', 'qr'] as const) {
    const [property, serverProperty] = [TAG_PROPERTIES[kind], SERVER_TAG_PROPERTIES[kind]];
    const values = newHolders.flatMap((worker) => worker[property] ?? []);
    await db
      .update(workers)
      .set({ [property]: null, [serverProperty]: null })
      .where(
        and(inArray(workers[property], values), eq(workers[serverProperty], workers[property])),
      );
  }
}

export async function upsertWorkers(db: Queries, serverWorkers: Worker[]): Promise<void> {
  const rows = serverWorkers.map((worker) => ({
    ...worker,
    serverNfcUid: worker.nfcUid,
    serverQrCode: worker.qrCode,
    searchText: getWorkerSearchText(worker),
  }));
  await releaseTags(db, serverWorkers);
  await upsertRows(db, workers, rows);
  await replayUnsyncedLinks(db);
}

/** The server follows the merge by itself, so the rows keep their version and sync state. */
export async function followWorkerMerge(db: Queries, mergedWorkerId: string): Promise<void> {
  const { id: workerId } = await getWorker(db, mergedWorkerId);
  await db.update(yieldEntries).set({ workerId }).where(eq(yieldEntries.workerId, mergedWorkerId));
  await db.update(clockEvents).set({ workerId }).where(eq(clockEvents.workerId, mergedWorkerId));
  await db
    .update(tagLinks)
    .set({ workerId })
    .where(and(ne(tagLinks.syncState, 'synced'), eq(tagLinks.workerId, mergedWorkerId)));
  await replayUnsyncedLinks(db);
}

/** Returns the ids that the server is expected to have: all but workers not yet uploaded. */
export async function listDownloadedIds(db: Queries, table: MasterTable): Promise<string[]> {
  const unsyncedIds = db
    .select({ id: provisionalWorkers.id })
    .from(provisionalWorkers)
    .where(ne(provisionalWorkers.syncState, 'synced'));
  const rows = await db
    .select({ id: table.id })
    .from(table)
    .where(notInArray(table.id, unsyncedIds));
  return rows.map(({ id }) => id);
}

/** Deactivates rows that a restored server lacks. They stay, to name the entries that use them. */
export async function deactivateRows(
  db: Queries,
  table: MasterTable,
  ids: string[],
): Promise<void> {
  await db.update(table).set({ active: false }).where(inArray(table.id, ids));
  if (table !== workers) return;
  await db
    .update(workers)
    .set({ serverNfcUid: null, serverQrCode: null })
    .where(inArray(workers.id, ids));
  await replayUnsyncedLinks(db);
}
