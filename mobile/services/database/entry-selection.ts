import { and, desc, eq } from 'drizzle-orm';

import type { EntryDetails } from '../../domain/records';
import type { Queries } from './database';
import { workers, yieldEntries } from './schema';

export type SelectableEntry = Pick<EntryDetails, 'id' | 'workerName' | 'quantity' | 'capturedAt'>;

/** Returns the active entries of a session, most recently saved first. */
export function listSelectableEntries(db: Queries, sessionId: string): Promise<SelectableEntry[]> {
  const { id, quantity, capturedAt } = yieldEntries;
  return db
    .select({ id, quantity, capturedAt, workerName: workers.fullName })
    .from(yieldEntries)
    .innerJoin(workers, eq(workers.id, yieldEntries.workerId))
    .where(and(eq(yieldEntries.sessionId, sessionId), eq(yieldEntries.status, 'active')))
    .orderBy(desc(yieldEntries.sequence));
}

/** Returns the active shares of a group, in whichever session each one is now. */
export async function listGroupEntryIds(db: Queries, groupId: string): Promise<string[]> {
  const rows = await db
    .select({ id: yieldEntries.id })
    .from(yieldEntries)
    .where(and(eq(yieldEntries.groupId, groupId), eq(yieldEntries.status, 'active')));
  return rows.map(({ id }) => id);
}
