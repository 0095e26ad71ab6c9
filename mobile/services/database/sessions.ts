import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import { toTimestamp } from '../../domain/dates';
import { requireRecord, RuleError } from '../../domain/errors';
import type { SessionChoices, SessionDetails, Totals, WorkSession } from '../../domain/records';
import { canReopenSession } from '../../domain/sessions';
import type { Queries, WriteContext } from './database';
import {
  contractors,
  costCenters,
  fields,
  sessionTotals,
  tasks,
  units,
  workSessions,
} from './schema';
import { EMPTY_TOTALS } from './totals';
import { getFirstVersion, getNextVersion } from './versions';

const DEFAULT_LIST_LIMIT = 100;

export type SessionWithTotals = SessionDetails & Totals;

export interface SessionFilter {
  supervisorId: string;
  status?: WorkSession['status'];
  limit?: number;
}

function selectSessions(db: Queries) {
  return db
    .select({
      ...getTableColumns(workSessions),
      field: fields,
      costCenter: costCenters,
      task: tasks,
      unit: units,
      contractorName: contractors.name,
      totals: sessionTotals,
    })
    .from(workSessions)
    .innerJoin(fields, eq(fields.id, workSessions.fieldId))
    .innerJoin(costCenters, eq(costCenters.id, workSessions.costCenterId))
    .innerJoin(tasks, eq(tasks.id, workSessions.taskId))
    .innerJoin(units, eq(units.id, tasks.unitId))
    .leftJoin(contractors, eq(contractors.id, workSessions.contractorFilter))
    .leftJoin(sessionTotals, eq(sessionTotals.sessionId, workSessions.id));
}

export async function getSession(db: Queries, id: string): Promise<SessionDetails> {
  const row = await selectSessions(db).where(eq(workSessions.id, id)).get();
  const { totals, ...session } = requireRecord(row, 'WorkSession', id);
  return session;
}

/** Returns one supervisor's sessions, most recently created first. */
export async function listSessions(
  db: Queries,
  { supervisorId, status, limit = DEFAULT_LIST_LIMIT }: SessionFilter,
): Promise<SessionWithTotals[]> {
  const rows = await selectSessions(db)
    .where(
      and(eq(workSessions.supervisorId, supervisorId), status && eq(workSessions.status, status)),
    )
    .orderBy(desc(workSessions.sequence))
    .limit(limit);
  return rows.map(({ totals, ...session }) => {
    const { entryCount, quantity } = totals ?? EMPTY_TOTALS;
    return { ...session, entryCount, quantity };
  });
}

export async function createSession(
  db: Queries,
  { fieldId, costCenterId, taskId, contractorFilter, allCrews, date }: SessionChoices,
  { now, supervisorId, createUuid }: WriteContext,
): Promise<SessionDetails> {
  const id = createUuid();
  await db.insert(workSessions).values({
    id,
    supervisorId,
    fieldId,
    costCenterId,
    taskId,
    contractorFilter,
    allCrews,
    date,
    status: 'open',
    createdAt: toTimestamp(now),
    ...getFirstVersion(now),
  });
  return getSession(db, id);
}

export async function closeSession(db: Queries, id: string, { now }: WriteContext): Promise<void> {
  const session = await getSession(db, id);
  if (session.status === 'closed') return;
  await db
    .update(workSessions)
    .set({ status: 'closed', closedAt: toTimestamp(now), ...getNextVersion(session, now) })
    .where(eq(workSessions.id, id));
}

export async function reopenSession(
  db: Queries,
  id: string,
  { now, supervisorId }: WriteContext,
): Promise<void> {
  const session = await getSession(db, id);
  if (session.status === 'open') return;
  if (!canReopenSession(session, supervisorId, now)) {
    throw new RuleError(
      'session_not_reopenable',
      `WorkSession ${id} was not closed today by supervisor ${supervisorId}`,
    );
  }
  await db
    .update(workSessions)
    .set({ status: 'open', closedAt: null, ...getNextVersion(session, now) })
    .where(eq(workSessions.id, id));
}
