import { getLocalDate } from './dates';
import type { WorkSession } from './records';

/** Only its own supervisor reopens a session, and only on the day it was closed. */
export function canReopenSession(session: WorkSession, supervisorId: string, now: number): boolean {
  return (
    session.supervisorId === supervisorId &&
    session.closedAt !== null &&
    getLocalDate(session.closedAt) === getLocalDate(now)
  );
}
