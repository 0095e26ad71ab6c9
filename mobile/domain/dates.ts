import moment from 'moment';

export const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;

/** Returns the date of `time` in the phone's time zone, as `YYYY-MM-DD`. */
export function getLocalDate(time: number | string): string {
  return moment(time).locale('en').format('YYYY-MM-DD');
}

export function toTimestamp(time: number): string {
  return new Date(time).toISOString();
}

/** Sync rule 2: an edit is newer than the version it replaces, even after the clock jumps back. */
export function getNextUpdatedAt(previousUpdatedAt: string, now: number): string {
  return toTimestamp(Math.max(now, Date.parse(previousUpdatedAt) + 1));
}
