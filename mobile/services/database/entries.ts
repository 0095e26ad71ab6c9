import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';

import { toTimestamp } from '../../domain/dates';
import { QUANTITY_DECIMALS } from '../../domain/decimals';
import { requireRecord, RuleError } from '../../domain/errors';
import { priceQuantity } from '../../domain/pricing';
import { requireQuantity } from '../../domain/quantity';
import type { EntryDetails, SessionDetails, YieldEntry } from '../../domain/records';
import type { Queries, WriteContext } from './database';
import { findRate } from './rates';
import { workers, yieldEntries } from './schema';
import { getSession } from './sessions';
import { getFirstVersion } from './versions';
import { getWorker, matchWorkerText } from './workers';

const PAGE_SIZE = 50;

/** Saving an `id` a second time returns the entry that the first save stored. */
export type NewEntry = Pick<
  YieldEntry,
  'workerId' | 'quantity' | 'source' | 'identificationMethod'
> &
  Partial<
    Pick<YieldEntry, 'id' | 'groupId' | 'grossWeight' | 'tare' | 'scaleDeviceId' | 'tagValue'>
  >;

export interface EntryFilter {
  sessionId: string;
  workerId?: string;
  /** Matches the worker, as in worker search. */
  search?: string;
}

export interface EntryPage {
  items: EntryDetails[];
  nextCursor: number | null;
}

function selectEntries(db: Queries) {
  return db
    .select({ ...getTableColumns(yieldEntries), workerName: workers.fullName })
    .from(yieldEntries)
    .innerJoin(workers, eq(workers.id, yieldEntries.workerId));
}

export async function getEntry(db: Queries, id: string): Promise<EntryDetails> {
  const entry = await selectEntries(db).where(eq(yieldEntries.id, id)).get();
  return requireRecord(entry, 'YieldEntry', id);
}

/** Returns a page of entries, voided ones included, most recently saved first. */
export async function listEntries(
  db: Queries,
  { sessionId, workerId, search = '' }: EntryFilter,
  cursor: number | null = null,
): Promise<EntryPage> {
  const rows = await selectEntries(db)
    .where(
      and(
        eq(yieldEntries.sessionId, sessionId),
        workerId === undefined ? undefined : eq(yieldEntries.workerId, workerId),
        cursor === null ? undefined : lt(yieldEntries.sequence, cursor),
        matchWorkerText(search),
      ),
    )
    .orderBy(desc(yieldEntries.sequence))
    .limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.sequence ?? null };
}

export async function listRefusedEntries(db: Queries): Promise<EntryDetails[]> {
  return selectEntries(db)
    .where(eq(yieldEntries.syncState, 'error'))
    .orderBy(desc(yieldEntries.sequence))
    .limit(PAGE_SIZE);
}

/** A share of a group carries up to 3 decimals, so that the shares add up exactly. */
export function getEntryDecimals(
  entry: Pick<NewEntry, 'groupId'>,
  session: SessionDetails,
): number {
  return entry.groupId ? QUANTITY_DECIMALS : session.unit.decimals;
}

async function saveEntry(
  db: Queries,
  session: SessionDetails,
  entry: NewEntry,
  { now, createUuid }: WriteContext,
): Promise<EntryDetails> {
  const worker = await getWorker(db, entry.workerId);
  if (!worker.active) throw new RuleError('worker_inactive', `Worker ${worker.id} is inactive`);
  const id = entry.id ?? createUuid();
  const quantity = requireQuantity(entry.quantity, getEntryDecimals(entry, session));
  await db
    .insert(yieldEntries)
    .values({
      ...entry,
      id,
      sessionId: session.id,
      workerId: worker.id,
      taskId: session.taskId,
      unitId: session.unit.id,
      quantity,
      ...priceQuantity(quantity, await findRate(db, session, worker)),
      capturedAt: toTimestamp(now),
      status: 'active',
      ...getFirstVersion(now),
    })
    .onConflictDoNothing({ target: yieldEntries.id });
  return getEntry(db, id);
}

/** Rounds, prices and stores `entries`. The caller's transaction makes it all or none. */
export async function saveEntries(
  db: Queries,
  { sessionId, entries }: { sessionId: string; entries: NewEntry[] },
  context: WriteContext,
): Promise<EntryDetails[]> {
  const session = await getSession(db, sessionId);
  if (session.status === 'closed') {
    throw new RuleError('session_closed', `WorkSession ${sessionId} is closed`);
  }
  if (session.supervisorId !== context.supervisorId) {
    throw new RuleError(
      'session_of_other_supervisor',
      `WorkSession ${sessionId} belongs to supervisor ${session.supervisorId}`,
    );
  }
  const savedEntries: EntryDetails[] = [];
  for (const entry of entries) savedEntries.push(await saveEntry(db, session, entry, context));
  return savedEntries;
}
