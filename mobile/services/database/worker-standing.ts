import { and, desc, eq, sql } from 'drizzle-orm';

import type { Rate, SessionDetails, WorkerDetails } from '../../domain/records';
import type { Queries } from './database';
import { findRate } from './rates';
import { tasks, workerTotals, workSessions, yieldEntries } from './schema';
import { getSession } from './sessions';
import { getWorker } from './workers';

/** What Capture shows and checks about an identified worker. */
export interface WorkerStanding {
  worker: WorkerDetails;
  rate: Rate | null;
  /** The time of the worker's last active entry, in any session. */
  lastCapturedAt: string | null;
  /** The worker's total in the session's unit, over all sessions with the session's date. */
  dayQuantity: string;
}

async function getLastCapturedAt(db: Queries, workerId: string): Promise<string | null> {
  const [entry] = await db
    .select({ capturedAt: yieldEntries.capturedAt })
    .from(yieldEntries)
    .where(and(eq(yieldEntries.workerId, workerId), eq(yieldEntries.status, 'active')))
    .orderBy(desc(yieldEntries.sequence))
    .limit(1);
  return entry?.capturedAt ?? null;
}

async function getDayQuantity(
  db: Queries,
  { date, unit }: SessionDetails,
  workerId: string,
): Promise<string> {
  const [total] = await db
    .select({
      quantity: sql`coalesce(sum(${workerTotals.quantity}), 0)`.mapWith(workerTotals.quantity),
    })
    .from(workSessions)
    .innerJoin(tasks, eq(tasks.id, workSessions.taskId))
    .innerJoin(workerTotals, eq(workerTotals.sessionId, workSessions.id))
    .where(
      and(
        eq(workSessions.date, date),
        eq(tasks.unitId, unit.id),
        eq(workerTotals.workerId, workerId),
      ),
    );
  return total?.quantity ?? '0';
}

export async function getWorkerStanding(
  db: Queries,
  { sessionId, workerId }: { sessionId: string; workerId: string },
): Promise<WorkerStanding> {
  const session = await getSession(db, sessionId);
  const worker = await getWorker(db, workerId);
  return {
    worker,
    rate: await findRate(db, session, worker),
    lastCapturedAt: await getLastCapturedAt(db, worker.id),
    dayQuantity: await getDayQuantity(db, session, worker.id),
  };
}
