import { and, desc, eq, inArray } from 'drizzle-orm';

import {
  findDuplicateQuestion,
  findRangeQuestion,
  getDeliveryQuantityText,
  type PreviousEntry,
} from '../../domain/capture/rules';
import { splitQuantity } from '../../domain/capture/shares';
import type { Delivery, Question } from '../../domain/capture/types';
import type { DayEntry } from '../../domain/capture/worker-day';
import { sumDecimals } from '../../domain/decimals';
import { requireRecord } from '../../domain/errors';
import { requireQuantity } from '../../domain/quantity';
import type { SessionDetails, WorkerDetails } from '../../domain/records';
import type { Mass } from '../../domain/scale/mass';
import type { Queries, WriteContext } from './database';
import { saveEntries, type NewEntry } from './entries';
import { storeRecordedWeight } from './recorded-load';
import { tasks, units, workers, workSessions, yieldEntries } from './schema';
import { getWorkerSummary } from './worker-summary';
import { getWorker } from './workers';

export interface DeliveryRequest {
  session: SessionDetails;
  delivery: Delivery;
  /** The weight that the scale holds as recorded once this delivery is saved, if any. */
  recordedWeight: Mass | null;
}

export type DeliveryResult = { entryIds: string[] } | { question: Question };

/** A saved delivery as it is stored now. */
export interface Receipt {
  entryIds: string[];
  workerNames: string[];
  firstWorker: WorkerDetails;
  quantity: string;
  /** The first worker's total for the session's date. */
  dayQuantity: string;
  hasRate: boolean;
  isVoided: boolean;
}

/** Returns the time of the worker's last active entry, in any session. */
async function getLastCapturedAt(db: Queries, workerId: string): Promise<string | null> {
  const [entry] = await db
    .select({ capturedAt: yieldEntries.capturedAt })
    .from(yieldEntries)
    .where(and(eq(yieldEntries.workerId, workerId), eq(yieldEntries.status, 'active')))
    .orderBy(desc(yieldEntries.sequence))
    .limit(1);
  return entry?.capturedAt ?? null;
}

async function listPreviousEntries(db: Queries, delivery: Delivery): Promise<PreviousEntry[]> {
  const previousEntries: PreviousEntry[] = [];
  for (const { id, fullName } of delivery.workers) {
    const worker = await getWorker(db, id);
    const capturedAt = await getLastCapturedAt(db, worker.id);
    if (capturedAt) previousEntries.push({ workerName: fullName, capturedAt });
  }
  return previousEntries;
}

/** Every share of a weighed bin carries the gross weight and tare of the whole bin. */
function createEntries(delivery: Delivery, quantity: string, groupId: string | null): NewEntry[] {
  const { workers: team, measurement } = delivery;
  const shares = splitQuantity(quantity, team.length);
  return team.map(({ id, tag }, index) => ({
    workerId: id,
    groupId,
    quantity: shares[index] ?? '0',
    source: measurement ? 'scale' : 'manual',
    grossWeight: measurement?.grossWeight,
    tare: measurement?.tare,
    scaleDeviceId: measurement?.scaleDeviceId,
    identificationMethod: tag?.kind ?? 'list',
    tagValue: tag?.value,
  }));
}

/** Saves one entry per worker, or saves nothing and returns the first unanswered question. */
export async function recordDelivery(
  db: Queries,
  { session, delivery, recordedWeight }: DeliveryRequest,
  context: WriteContext,
): Promise<DeliveryResult> {
  const quantity = requireQuantity(getDeliveryQuantityText(delivery), session.unit.decimals);
  const question = [
    findRangeQuestion(quantity, session.task),
    findDuplicateQuestion(await listPreviousEntries(db, delivery), session.task, context.now),
  ].find((candidate) => candidate && !delivery.acceptedQuestions.includes(candidate.kind));
  if (question) return { question };

  const groupId = delivery.workers.length > 1 ? context.createUuid() : null;
  const entries = createEntries(delivery, quantity, groupId);
  const savedEntries = await saveEntries(db, { sessionId: session.id, entries }, context);
  if (recordedWeight) await storeRecordedWeight(db, recordedWeight);
  return { entryIds: savedEntries.map(({ id }) => id) };
}

export async function getReceipt(db: Queries, entryIds: string[]): Promise<Receipt> {
  const rows = await db
    .select({ entry: yieldEntries, workerName: workers.fullName })
    .from(yieldEntries)
    .innerJoin(workers, eq(workers.id, yieldEntries.workerId))
    .where(inArray(yieldEntries.id, entryIds))
    .orderBy(yieldEntries.sequence);
  const { entry: firstEntry } = requireRecord(rows[0], 'YieldEntry', entryIds.join());
  const { worker: firstWorker, dayQuantity } = await getWorkerSummary(db, firstEntry);
  return {
    entryIds,
    workerNames: rows.map(({ workerName }) => workerName),
    firstWorker,
    quantity: sumDecimals(rows.map(({ entry }) => entry.quantity)),
    dayQuantity,
    hasRate: rows.every(({ entry }) => entry.rateId !== null),
    isVoided: rows.every(({ entry }) => entry.status === 'voided'),
  };
}

/** Returns the worker's active entries in the sessions of `date`, most recently saved first. */
export async function listWorkerDay(
  db: Queries,
  { workerId, date }: { workerId: string; date: string },
): Promise<DayEntry[]> {
  const sessionIds = db
    .select({ id: workSessions.id })
    .from(workSessions)
    .where(eq(workSessions.date, date));
  return db
    .select({
      id: yieldEntries.id,
      quantity: yieldEntries.quantity,
      amount: yieldEntries.amount,
      currency: yieldEntries.currency,
      capturedAt: yieldEntries.capturedAt,
      taskName: tasks.name,
      unit: { id: units.id, name: units.name, decimals: units.decimals },
    })
    .from(yieldEntries)
    .innerJoin(tasks, eq(tasks.id, yieldEntries.taskId))
    .innerJoin(units, eq(units.id, yieldEntries.unitId))
    .where(
      and(
        inArray(yieldEntries.sessionId, sessionIds),
        eq(yieldEntries.workerId, workerId),
        eq(yieldEntries.status, 'active'),
      ),
    )
    .orderBy(desc(yieldEntries.sequence));
}
