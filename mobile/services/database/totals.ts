import { and, eq, gt } from 'drizzle-orm';

import type { Totals } from '../../domain/records';
import type { Queries } from './database';
import { sessionTotals, workers, workerTotals } from './schema';

export const EMPTY_TOTALS: Totals = { entryCount: 0, quantity: '0.000' };

export interface WorkerTotals extends Totals {
  workerId: string;
  workerName: string;
}

export async function getSessionTotals(db: Queries, sessionId: string): Promise<Totals> {
  const totals = await db
    .select({ entryCount: sessionTotals.entryCount, quantity: sessionTotals.quantity })
    .from(sessionTotals)
    .where(eq(sessionTotals.sessionId, sessionId))
    .get();
  return totals ?? EMPTY_TOTALS;
}

/** Returns the totals of each worker with an active entry in the session, sorted by name. */
export function listWorkerTotals(db: Queries, sessionId: string): Promise<WorkerTotals[]> {
  return db
    .select({
      workerId: workerTotals.workerId,
      workerName: workers.fullName,
      entryCount: workerTotals.entryCount,
      quantity: workerTotals.quantity,
    })
    .from(workerTotals)
    .innerJoin(workers, eq(workers.id, workerTotals.workerId))
    .where(and(eq(workerTotals.sessionId, sessionId), gt(workerTotals.entryCount, 0)))
    .orderBy(workers.searchText);
}
