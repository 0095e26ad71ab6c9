import { and, eq } from 'drizzle-orm';

import { requireRecord, RuleError } from '../../domain/errors';
import type { Tag, WorkerDetails } from '../../domain/records';
import { getWorkerSearchText } from '../../domain/search';
import type { Queries, WriteContext } from './database';
import { provisionalWorkers, tagLinks, workers } from './schema';
import { linkTag, replayUnsyncedLinks, requireLinkPermission } from './tag-links';
import { getFirstVersion } from './versions';
import { getWorker } from './workers';

export interface NewWorker {
  fullName: string;
  contractorId: string | null;
  nationalId?: string | null;
  /** A tag that nobody holds. */
  tag?: Tag | null;
}

export type RefusedWorker = Pick<WorkerDetails, 'id' | 'fullName'>;

/** Adds a worker who can record at once, and whom the office later approves or merges. */
export async function addProvisionalWorker(
  db: Queries,
  { fullName, contractorId, nationalId, tag }: NewWorker,
  context: WriteContext,
): Promise<WorkerDetails> {
  const { supervisorId, now } = context;
  await requireLinkPermission(db, supervisorId);
  const worker = {
    id: context.createUuid(),
    fullName: fullName.trim(),
    nationalId: nationalId?.trim() || null,
    contractorId,
  };
  if (worker.fullName === '')
    throw new RuleError('worker_name_required', 'fullName must not be blank');
  const searchText = getWorkerSearchText({ ...worker, employeeCode: null, cardCode: null });
  await db.insert(workers).values({ ...worker, searchText, provisional: true, active: true });
  await db.insert(provisionalWorkers).values({ ...worker, supervisorId, ...getFirstVersion(now) });
  if (tag) await linkTag(db, { ...tag, workerId: worker.id, expectedHolderId: null }, context);
  return getWorker(db, worker.id);
}

export function listRefusedWorkers(db: Queries): Promise<RefusedWorker[]> {
  const { id, fullName, syncState, sequence } = provisionalWorkers;
  return db
    .select({ id, fullName })
    .from(provisionalWorkers)
    .where(eq(syncState, 'error'))
    .orderBy(sequence);
}

/** Stops uploading the worker and releases their tags. Their entries stay, to be reassigned. */
export async function removeRefusedWorker(db: Queries, id: string): Promise<void> {
  const [deletedWorker] = await db
    .delete(provisionalWorkers)
    .where(and(eq(provisionalWorkers.id, id), eq(provisionalWorkers.syncState, 'error')))
    .returning();
  requireRecord(deletedWorker, 'Refused ProvisionalWorker', id);
  await db.update(workers).set({ active: false }).where(eq(workers.id, id));
  await db.delete(tagLinks).where(eq(tagLinks.workerId, id));
  await replayUnsyncedLinks(db);
}
