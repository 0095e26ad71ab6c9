/** What this phone knows about who is on the clock. The server pairs the events of all phones. */
import { getLocalDate } from './dates';
import { RuleError } from './errors';

const MINUTE_MILLISECONDS = 60_000;
/** The server pairs no clock-out with a clock-in that is older than this. */
export const MAXIMUM_SHIFT_MILLISECONDS = 20 * 60 * MINUTE_MILLISECONDS;
/** Events of one kind at most this far apart, such as a queue clocking in, are one action. */
const MAXIMUM_ACTION_GAP_MILLISECONDS = 3 * MINUTE_MILLISECONDS;

export type ClockEventKind = 'clockIn' | 'restStart' | 'mealStart' | 'breakEnd' | 'clockOut';
export type ClockStatus = 'working' | 'resting' | 'eating' | 'clockedOut' | 'missingClockOut';

/** An active event. Lists of events are in the order of `occurredAt`. */
export interface ClockEvent {
  id: string;
  workerId: string;
  workerName: string;
  kind: ClockEventKind;
  occurredAt: string;
}

export type ClockEventGroup = [ClockEvent, ...ClockEvent[]];

export interface CrewMember {
  workerId: string;
  workerName: string;
  status: ClockStatus;
  /** The clock-in for a worker who is working or lacks a clock-out, and else the last event. */
  since: string;
  events: ClockEvent[];
}

const STATUS_BY_KIND: Record<ClockEventKind, ClockStatus> = {
  clockIn: 'working',
  restStart: 'resting',
  mealStart: 'eating',
  breakEnd: 'working',
  clockOut: 'clockedOut',
};

/** A clock-out always applies, because another phone may have clocked the worker in. */
export const KINDS_BY_STATUS: Record<ClockStatus, ClockEventKind[]> = {
  working: ['restStart', 'mealStart', 'clockOut'],
  resting: ['breakEnd', 'clockOut'],
  eating: ['breakEnd', 'clockOut'],
  clockedOut: ['clockIn', 'clockOut'],
  missingClockOut: ['clockIn', 'clockOut'],
};

const getTime = ({ occurredAt }: ClockEvent) => Date.parse(occurredAt);

export function isOnBreak({ status }: CrewMember): boolean {
  return status === 'resting' || status === 'eating';
}

export function isOnClock(member: CrewMember): boolean {
  return member.status === 'working' || isOnBreak(member);
}

/** Tells whether `member` is in a shift whose hours count on `date`. */
export function isInShiftOf(member: CrewMember, date: string): boolean {
  const clockIn = member.events.findLast(({ kind }) => kind === 'clockIn');
  return isOnClock(member) && clockIn !== undefined && getLocalDate(clockIn.occurredAt) === date;
}

function toCrewMember(events: ClockEventGroup, now: number): CrewMember {
  const lastEvent = events.at(-1) ?? events[0];
  const clockIn = events.findLast(({ kind }) => kind === 'clockIn') ?? events[0];
  const isOverdue =
    lastEvent.kind !== 'clockOut' && now - getTime(clockIn) > MAXIMUM_SHIFT_MILLISECONDS;
  const status = isOverdue ? 'missingClockOut' : STATUS_BY_KIND[lastEvent.kind];
  const { occurredAt: since } = isOverdue || status === 'working' ? clockIn : lastEvent;
  return { workerId: lastEvent.workerId, workerName: lastEvent.workerName, status, since, events };
}

/** Returns the workers of `events`: those on the clock first, then by name. */
export function getCrew(events: ClockEvent[], now: number): CrewMember[] {
  const eventsByWorker = new Map<string, ClockEventGroup>();
  for (const event of events) {
    const workerEvents = eventsByWorker.get(event.workerId);
    if (workerEvents) workerEvents.push(event);
    else eventsByWorker.set(event.workerId, [event]);
  }
  return [...eventsByWorker.values()]
    .map((workerEvents) => toCrewMember(workerEvents, now))
    .sort(
      (a, b) =>
        Number(isOnClock(b)) - Number(isOnClock(a)) || a.workerName.localeCompare(b.workerName),
    );
}

/** Returns the actions for the whole crew, which follow what most of it is doing. */
export function getCrewKinds(crew: CrewMember[]): ClockEventKind[] {
  const onClock = crew.filter(isOnClock);
  if (onClock.length === 0) return [];
  const isBreak = onClock.filter(isOnBreak).length > onClock.length / 2;
  return KINDS_BY_STATUS[isBreak ? 'resting' : 'working'];
}

/** Returns the events as the supervisor's actions, newest first. */
export function groupIntoActions(events: ClockEvent[]): ClockEventGroup[] {
  const groups: ClockEventGroup[] = [];
  for (const event of events) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    const isSameAction =
      previous?.kind === event.kind &&
      getTime(event) - getTime(previous) <= MAXIMUM_ACTION_GAP_MILLISECONDS;
    if (group && isSameAction) group.push(event);
    else groups.push([event]);
  }
  return groups.reverse();
}

function splitAt(events: ClockEvent[], event: ClockEvent): [ClockEvent[], ClockEvent[]] {
  const index = events.indexOf(event);
  return [events.slice(0, index), events.slice(index + 1)];
}

/** Returns the time at the other end of the shift that `event` starts or ends. */
function findOppositeTime(events: ClockEvent[], event: ClockEvent, now: number): number | null {
  const [earlier, later] = splitAt(events, event);
  if (event.kind === 'clockIn') {
    const clockOut = later.find(({ kind }) => kind === 'clockOut');
    return clockOut ? getTime(clockOut) : now;
  }
  const clockIn = earlier.findLast(({ kind }) => kind === 'clockIn');
  return event.kind === 'clockOut' && clockIn ? getTime(clockIn) : null;
}

/** Throws unless `event`, one of a worker's `events`, can move to `time`. */
export function requireValidTime(
  events: ClockEvent[],
  event: ClockEvent,
  time: number,
  now: number,
): void {
  if (time > now) throw new RuleError('clock_time_in_future', `time ${time} is after now (${now})`);
  const [earlier, later] = splitAt(events, event);
  if (
    earlier.some((other) => getTime(other) >= time) ||
    later.some((other) => getTime(other) <= time)
  ) {
    throw new RuleError(
      'clock_time_out_of_order',
      `time ${time} reorders the events of Worker ${event.workerId}`,
    );
  }
  const oppositeTime = findOppositeTime(events, event, now);
  const isTooFar = (candidate: number) =>
    oppositeTime !== null && Math.abs(candidate - oppositeTime) > MAXIMUM_SHIFT_MILLISECONDS;
  if (isTooFar(time) && !isTooFar(getTime(event))) {
    throw new RuleError(
      'shift_too_long',
      `time ${time} makes the shift exceed ${MAXIMUM_SHIFT_MILLISECONDS} ms`,
    );
  }
}

/** Returns `event` and, for a clock-in, the rest of its shift, which is meaningless without it. */
export function listEventsToVoid(events: ClockEvent[], event: ClockEvent): ClockEvent[] {
  if (event.kind !== 'clockIn') return [event];
  const [, later] = splitAt(events, event);
  const nextShiftIndex = later.findIndex(({ kind }) => kind === 'clockIn');
  return [event, ...(nextShiftIndex === -1 ? later : later.slice(0, nextShiftIndex))];
}
