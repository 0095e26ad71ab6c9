import Big from 'big.js';
import { and, desc, eq } from 'drizzle-orm';

import { RuleError } from '../../domain/errors';
import { priceQuantity } from '../../domain/pricing';
import { requireQuantity } from '../../domain/quantity';
import type { SessionChoices, SessionDetails, YieldEntry } from '../../domain/records';
import type { Queries, WriteContext } from './database';
import { getEntry, getEntryDecimals } from './entries';
import { findRate } from './rates';
import { workSessions, yieldEntries } from './schema';
import { closeSession, createSession, getSession } from './sessions';
import { getNextVersion } from './versions';
import { getWorker } from './workers';

export interface EntryEdit {
  id: string;
  quantity?: string;
  workerId?: string;
}

export type MoveTarget = Pick<SessionChoices, 'fieldId' | 'costCenterId' | 'taskId' | 'date'>;

export interface EntryMove {
  /** The session that the entries are in now. */
  sessionId: string;
  ids: string[];
  target: MoveTarget;
}

async function updateEntry(
  db: Queries,
  entry: YieldEntry,
  changes: Partial<YieldEntry>,
  now: number,
): Promise<void> {
  await db
    .update(yieldEntries)
    .set({ ...changes, ...getNextVersion(entry, now) })
    .where(eq(yieldEntries.id, entry.id));
}

/** Changes an entry's quantity, worker or both, and reprices it. */
export async function editEntry(
  db: Queries,
  edit: EntryEdit,
  { now }: WriteContext,
): Promise<void> {
  const entry = await getEntry(db, edit.id);
  if (entry.status === 'voided') {
    throw new RuleError('entry_voided', `YieldEntry ${entry.id} is voided`);
  }
  const session = await getSession(db, entry.sessionId);
  const worker = await getWorker(db, edit.workerId ?? entry.workerId);
  const quantity =
    edit.quantity === undefined
      ? entry.quantity
      : requireQuantity(edit.quantity, getEntryDecimals(entry, session));
  const isQuantityChanged = !new Big(quantity).eq(entry.quantity);
  const isWorkerChanged = worker.id !== entry.workerId;
  if (!isQuantityChanged && !isWorkerChanged) return;

  const changes: Partial<YieldEntry> = {
    quantity,
    workerId: worker.id,
    ...priceQuantity(quantity, await findRate(db, session, worker)),
    ...(isQuantityChanged && { originalQuantity: entry.originalQuantity ?? entry.quantity }),
    // The tag identified the previous worker, and would look like a tag that had moved.
    ...(isWorkerChanged && { identificationMethod: 'list', tagValue: null }),
  };
  await updateEntry(db, entry, changes, now);
}

/** An entry that is voided already keeps its first reason. */
export async function voidEntries(
  db: Queries,
  { ids, reason }: { ids: string[]; reason: string },
  { now }: WriteContext,
): Promise<void> {
  const voidReason = reason.trim();
  if (voidReason === '') throw new RuleError('void_reason_required', 'reason must not be blank');
  for (const id of ids) {
    const entry = await getEntry(db, id);
    if (entry.status === 'active')
      await updateEntry(db, entry, { status: 'voided', voidReason }, now);
  }
}

/** The entries stay credited to their supervisor. A session created to hold them is closed. */
async function findOrCreateTargetSession(
  db: Queries,
  source: SessionDetails,
  target: MoveTarget,
  context: WriteContext,
): Promise<SessionDetails> {
  const [existingSession] = await db
    .select({ id: workSessions.id })
    .from(workSessions)
    .where(
      and(
        eq(workSessions.supervisorId, source.supervisorId),
        eq(workSessions.fieldId, target.fieldId),
        eq(workSessions.costCenterId, target.costCenterId),
        eq(workSessions.taskId, target.taskId),
        eq(workSessions.date, target.date),
      ),
    )
    .orderBy(desc(workSessions.sequence))
    .limit(1);
  if (existingSession) return getSession(db, existingSession.id);
  const creator = { ...context, supervisorId: source.supervisorId };
  const { id } = await createSession(db, { ...source, ...target }, creator);
  await closeSession(db, id, creator);
  return getSession(db, id);
}

/** Moves entries to a session with the `target` choices, reprices them, and returns that session. */
export async function moveEntries(
  db: Queries,
  { sessionId, ids, target }: EntryMove,
  context: WriteContext,
): Promise<SessionDetails> {
  const source = await getSession(db, sessionId);
  const session = await findOrCreateTargetSession(db, source, target, context);
  for (const id of ids) {
    const entry = await getEntry(db, id);
    if (entry.unitId !== session.unit.id) {
      throw new RuleError(
        'unit_mismatch',
        `Task ${session.taskId} is not measured in unit ${entry.unitId} of YieldEntry ${id}`,
      );
    }
    const rate = await findRate(db, session, await getWorker(db, entry.workerId));
    const price = priceQuantity(entry.quantity, rate);
    await updateEntry(
      db,
      entry,
      { sessionId: session.id, taskId: session.taskId, ...price },
      context.now,
    );
  }
  return session;
}
