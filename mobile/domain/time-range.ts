import moment from 'moment';

/** Both ends are milliseconds since the epoch, and include their whole minute. */
export interface TimeRange {
  from: number;
  to: number;
}

export function getTimeRange(timestamps: string[]): TimeRange {
  return timestamps
    .map(Date.parse)
    .reduce(({ from, to }, time) => ({ from: Math.min(from, time), to: Math.max(to, time) }), {
      from: Infinity,
      to: -Infinity,
    });
}

export function isInTimeRange(timestamp: string, { from, to }: TimeRange): boolean {
  return moment(timestamp).isBetween(from, to, 'minute', '[]');
}

/** Puts the hour and minute of `time` on the day where they are nearest to `range`, which can span midnight. */
export function resolveTimeOfDay(time: Date, { from, to }: TimeRange): number {
  const setTime = (day: number) => new Date(day).setHours(time.getHours(), time.getMinutes(), 0, 0);
  const getDistance = (candidate: number) => Math.max(from - candidate, candidate - to, 0);
  const [onFirstDay, onLastDay] = [setTime(from), setTime(to)];
  return getDistance(onFirstDay) <= getDistance(onLastDay) ? onFirstDay : onLastDay;
}
