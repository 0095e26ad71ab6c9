import type { Schemas } from '../api/client';

export const PAGE_PATH = '/hours';
export const SELECTION_PATH = `${PAGE_PATH}/selection`;

/** The server pairs no clock-out with a clock-in that is older than this. */
const MAXIMUM_SHIFT_MILLISECONDS = 20 * 3_600_000;

export type DayKey = Pick<Schemas['WorkedDay'], 'workerId' | 'workDate'>;
export type WorkedDay = Schemas['WorkedDay'] & { id: string };
export type DayStatus = 'corrected' | 'onClock' | 'noClockOut' | 'noClockIn';

/** The id is also the day's path below `PAGE_PATH`. */
export function addDayId(day: Schemas['WorkedDay']): WorkedDay {
  return { ...day, id: `${day.workerId}/${day.workDate}` };
}

export function getDayStatus({ isCorrected, shifts }: Schemas['WorkedDay']): DayStatus | null {
  if (isCorrected) return 'corrected';
  const incomplete = shifts.find(({ startedAt, endedAt }) => !startedAt || !endedAt);
  if (!incomplete) return null;
  if (!incomplete.startedAt) return 'noClockIn';
  const isRecent = Date.now() - Date.parse(incomplete.startedAt) < MAXIMUM_SHIFT_MILLISECONDS;
  return isRecent ? 'onClock' : 'noClockOut';
}
