import dayjs from 'dayjs';

export type DateRange = { dateFrom: string; dateTo: string };

const DATE_FORMAT = 'YYYY-MM-DD';
const DEFAULT_DAY_COUNT = 14;

export function addDays(date: string, dayCount: number): string {
  return dayjs(date).add(dayCount, 'day').format(DATE_FORMAT);
}

export function getLastDays(today: string, dayCount: number): DateRange {
  return { dateFrom: addDays(today, 1 - dayCount), dateTo: today };
}

export function getMonth(today: string, monthOffset: number): DateRange {
  const month = dayjs(today).add(monthOffset, 'month');
  return {
    dateFrom: month.startOf('month').format(DATE_FORMAT),
    dateTo: month.endOf('month').format(DATE_FORMAT),
  };
}

function isDate(value: string): boolean {
  return /^\d{4}-/.test(value) && dayjs(value).format(DATE_FORMAT) === value;
}

/** Returns the last 14 days unless `dateFrom` and `dateTo` are valid dates in ascending order. */
export function parseDateRange(
  { dateFrom = '', dateTo = '' }: Partial<DateRange>,
  today: string,
): DateRange {
  const isValid = isDate(dateFrom) && isDate(dateTo) && dateFrom <= dateTo;
  return isValid ? { dateFrom, dateTo } : getLastDays(today, DEFAULT_DAY_COUNT);
}

/** Returns the dates of a range in ascending order, keeping the last `maximumCount`. */
export function listDates({ dateFrom, dateTo }: DateRange, maximumCount: number): string[] {
  const length = Math.min(dayjs(dateTo).diff(dateFrom, 'day') + 1, maximumCount);
  return Array.from({ length }, (_, index) => addDays(dateTo, index + 1 - length));
}
