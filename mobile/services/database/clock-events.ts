import { and, between, count, eq, inArray, type SQL } from 'drizzle-orm';

import {
  getCrew,
  KINDS_BY_STATUS,
  listEventsToVoid,
  MAXIMUM_SHIFT_MILLISECONDS,
  requireValidTime,
  type ClockEvent,
  type ClockEventKind,
  type CrewMember,
} from '../../domain/crew-clock';
import { getLocalDate, getNextUpdatedAt, toTimestamp } from '../../domain/dates';
import { requireRecord, RuleError } from '../../domain/errors';
import type { Queries, WriteContext } from './database';
import { clockEvents, workers } from './schema';
import { getFirstVersion, getNextVersion } from './versions';
import { getWorker } from './workers';

/** How far back the phone shows and corrects events. The office corrects older ones. */
const HISTORY_MILLISECONDS = 2 * MAXIMUM_SHIFT_MILLISECONDS;

export interface CrewClock {
  events: ClockEvent[];
  crew: CrewMember[];
}

export interface ClockAction {
  kind: ClockEventKind;
  workerIds: string[];
}

export interface RefusedClockEvents {
  workerId: string;
  workerName: string;
  syncError: string | null;
  eventCount: number;
}

/** Includes events after `now`, which exist when the phone's clock has gone back. */
function listRecentEvents(db: Queries, now: number, condition?: SQL): Promise<ClockEvent[]> {
  const { id, workerId, kind, occurredAt } = clockEvents;
  const isRecent = between(
    occurredAt,
    toTimestamp(now - HISTORY_MILLISECONDS),
    toTimestamp(now + MAXIMUM_SHIFT_MILLISECONDS),
  );
  return db
    .select({ id, workerId, kind, occurredAt, workerName: workers.fullName })
    .from(clockEvents)
    .innerJoin(workers, eq(workers.id, workerId))
    .where(and(isRecent, eq(clockEvents.status, 'active'), condition))
    .orderBy(occurredAt, clockEvents.sequence);
}

export async function getCrewClock(db: Queries, now: number): Promise<CrewClock> {
  const events = await listRecentEvents(db, now);
  return { events, crew: getCrew(events, now) };
}

/** Saves the event for each worker whose status allows it, and returns how many it saved. */
export async function recordClockAction(
  db: Queries,
  { kind, workerIds }: ClockAction,
  { now, supervisorId, createUuid }: WriteContext,
): Promise<number> {
  let savedCount = 0;
  for (const requestedId of workerIds) {
    const { id: workerId, active } = await getWorker(db, requestedId);
    if (kind === 'clockIn' && !active) {
      throw new RuleError('worker_inactive', `Worker ${workerId} is inactive`);
    }
    const events = await listRecentEvents(db, now, eq(clockEvents.workerId, workerId));
    const [member] = getCrew(events, now);
    if (!KINDS_BY_STATUS[member?.status ?? 'clockedOut'].includes(kind)) continue;
    // A worker's events keep their order even after the phone's clock has gone back.
    const lastEvent = events.at(-1);
    const occurredAt = lastEvent ? getNextUpdatedAt(lastEvent.occurredAt, now) : toTimestamp(now);
    await db.insert(clockEvents).values({
      id: createUuid(),
      supervisorId,
      workerId,
      kind,
      occurredAt,
      workDate: getLocalDate(occurredAt),
      status: 'active',
      ...getFirstVersion(now),
    });
    savedCount += 1;
  }
  return savedCount;
}

/** Returns the event `id` among the recent events of its worker. */
async function getEventInContext(db: Queries, id: string, now: number) {
  const workerId = db
    .select({ workerId: clockEvents.workerId })
    .from(clockEvents)
    .where(eq(clockEvents.id, id));
  const events = await listRecentEvents(db, now, inArray(clockEvents.workerId, workerId));
  const event = events.find((candidate) => candidate.id === id);
  return { events, event: requireRecord(event, 'ClockEvent', id) };
}

async function updateEvent(
  db: Queries,
  id: string,
  changes: Partial<typeof clockEvents.$inferInsert>,
  now: number,
): Promise<void> {
  const row = await db.select().from(clockEvents).where(eq(clockEvents.id, id)).get();
  await db
    .update(clockEvents)
    .set({ ...changes, ...getNextVersion(requireRecord(row, 'ClockEvent', id), now) })
    .where(eq(clockEvents.id, id));
}

export async function correctClockTime(
  db: Queries,
  { ids, time }: { ids: string[]; time: number },
  { now }: WriteContext,
): Promise<void> {
  for (const id of ids) {
    const { events, event } = await getEventInContext(db, id, now);
    requireValidTime(events, event, time, now);
    await updateEvent(db, id, { occurredAt: toTimestamp(time), workDate: getLocalDate(time) }, now);
  }
}

export async function voidClockEvents(
  db: Queries,
  ids: string[],
  { now }: WriteContext,
): Promise<void> {
  for (const id of ids) {
    const { events, event } = await getEventInContext(db, id, now);
    for (const voided of listEventsToVoid(events, event)) {
      await updateEvent(db, voided.id, { status: 'voided' }, now);
    }
  }
}

export function listRefusedClockEvents(db: Queries): Promise<RefusedClockEvents[]> {
  const { workerId, syncError } = clockEvents;
  return db
    .select({ workerId, syncError, workerName: workers.fullName, eventCount: count() })
    .from(clockEvents)
    .innerJoin(workers, eq(workers.id, workerId))
    .where(eq(clockEvents.syncState, 'error'))
    .groupBy(workerId, syncError);
}
