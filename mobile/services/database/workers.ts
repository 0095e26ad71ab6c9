import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';

import { requireRecord } from '../../domain/errors';
import type { Tag, TagKind, WorkerDetails } from '../../domain/records';
import { getSearchTerms } from '../../domain/search';
import type { Queries } from './database';
import { contractors, workers } from './schema';

export const TAG_PROPERTIES = { nfc: 'nfcUid', qr: 'qrCode' } as const;

const DEFAULT_SEARCH_LIMIT = 50;

export interface WorkerSearch {
  text: string;
  /** Restricts the result to one crew. Null means the company's own workers. */
  contractorId?: string | null;
  /** Restricts the result to workers who have no tag of this kind. */
  missingTag?: TagKind;
  limit?: number;
}

function selectWorkers(db: Queries) {
  return db
    .select({ ...getTableColumns(workers), contractorName: contractors.name })
    .from(workers)
    .leftJoin(contractors, eq(contractors.id, workers.contractorId));
}

async function followMerge(db: Queries, worker: WorkerDetails): Promise<WorkerDetails> {
  if (worker.mergedIntoId === null) return worker;
  const target = await selectWorkers(db).where(eq(workers.id, worker.mergedIntoId)).get();
  return target ? followMerge(db, target) : worker;
}

/** Returns the worker `id`, or the one that the office merged them into. */
export async function getWorker(db: Queries, id: string): Promise<WorkerDetails> {
  const worker = await selectWorkers(db).where(eq(workers.id, id)).get();
  return followMerge(db, requireRecord(worker, 'Worker', id));
}

/** Returns the holder of a normalised tag value, even an inactive one. */
export async function findWorkerByTag(db: Queries, tag: Tag): Promise<WorkerDetails | null> {
  const column = workers[TAG_PROPERTIES[tag.kind]];
  const worker = await selectWorkers(db).where(eq(column, tag.value)).get();
  return worker ? followMerge(db, worker) : null;
}

/** A condition on `workers`: every word of `text` occurs in the name or in one of the codes. */
export function matchWorkerText(text: string): SQL | undefined {
  return and(...getSearchTerms(text).map((term) => sql`instr(${workers.searchText}, ${term}) > 0`));
}

function matchCrew(contractorId: string | null): SQL {
  return contractorId === null
    ? isNull(workers.contractorId)
    : eq(workers.contractorId, contractorId);
}

/** Returns active workers, sorted by name. */
export function searchWorkers(db: Queries, search: WorkerSearch): Promise<WorkerDetails[]> {
  const { text, contractorId, missingTag, limit = DEFAULT_SEARCH_LIMIT } = search;
  return selectWorkers(db)
    .where(
      and(
        eq(workers.active, true),
        matchWorkerText(text),
        contractorId === undefined ? undefined : matchCrew(contractorId),
        missingTag && isNull(workers[TAG_PROPERTIES[missingTag]]),
      ),
    )
    .orderBy(workers.searchText)
    .limit(limit);
}
