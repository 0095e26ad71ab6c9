import { and, eq, sql } from 'drizzle-orm';

import type { Rate, SessionDetails, WorkerDetails } from '../../domain/records';
import type { Queries } from './database';
import { findRate } from './rates';
import { tasks, workerTotals, workSessions } from './schema';
import { getSession } from './sessions';
import { getWorker } from './workers';

/** What Capture shows about an identified worker. */
export interface WorkerSummary {
  worker: WorkerDetails;
  rate: Rate | null;
  /** The worker's total in the session's unit, over all sessions with the session's date. */
  dayQuantity: string;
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

export async function getWorkerSummary(
  db: Queries,
  { sessionId, workerId }: { sessionId: string; workerId: string },
): Promise<WorkerSummary> {
  const session = await getSession(db, sessionId);
  const worker = await getWorker(db, workerId);
  return {
    worker,
    rate: await findRate(db, session, worker),
    dayQuantity: await getDayQuantity(db, session, worker.id),
  };
}
