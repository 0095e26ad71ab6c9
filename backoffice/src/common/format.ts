import { formatCount, formatMoney, formatQuantity } from '@yieldband/shared/formatting';
import dayjs from 'dayjs';

/** A `date` is a plain YYYY-MM-DD date. A `timestamp` is shown in the company's time zone. */
export interface Format {
  locale: string;
  count: (count: number) => string;
  quantity: (quantity: string, decimals: number) => string;
  /** Many currencies share the symbol $, so any but the company's is shown by its code. */
  money: (value: string, currency: string) => string;
  date: (date: string, options?: Intl.DateTimeFormatOptions) => string;
  /** A date with its weekday and without its year. */
  day: (date: string) => string;
  dateRange: (dateFrom: string, dateTo: string) => string;
  time: (timestamp: string) => string;
  dateTime: (timestamp: string) => string;
  /** Hours and minutes, such as 7:30. */
  hours: (seconds: number) => string;
  /** Returns the current date in the company's time zone, as YYYY-MM-DD. */
  getToday: () => string;
}

const RECENT_MONTH_COUNT = 6;
const DAY_OPTIONS = { day: 'numeric', month: 'short' } as const;
const WEEKDAY_OPTIONS = { ...DAY_OPTIONS, weekday: 'short' } as const;
const DATE_OPTIONS = { ...DAY_OPTIONS, year: 'numeric' } as const;
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

export function createFormat(locale: string, timeZone: string, companyCurrency: string): Format {
  // `new Date('2027-01-10')` is midnight UTC, so a plain date must be formatted in UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const timeFormat = new Intl.DateTimeFormat(locale, { ...TIME_OPTIONS, timeZone });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    ...TIME_OPTIONS,
    timeZone,
  });
  const dayFormat = new Intl.DateTimeFormat(locale, { ...DAY_OPTIONS, timeZone: 'UTC' });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { ...WEEKDAY_OPTIONS, timeZone: 'UTC' });

  function getToday(): string {
    // Swedish dates are written in ISO 8601 order.
    return new Date().toLocaleDateString('sv', { timeZone });
  }

  /** Leaves out the year of a recent range, and writes a year that both dates share once. */
  function formatDateRange(dateFrom: string, dateTo: string): string {
    const today = dayjs(getToday());
    const isRecent = [dateFrom, dateTo].every(
      (date) => Math.abs(today.diff(date, 'month')) < RECENT_MONTH_COUNT,
    );
    const isSameYear = dayjs(dateFrom).isSame(dateTo, 'year');
    const start = (isRecent || isSameYear ? dayFormat : dateFormat).format(new Date(dateFrom));
    const end = (isRecent ? dayFormat : dateFormat).format(new Date(dateTo));
    return dateFrom === dateTo ? end : `${start} – ${end}`;
  }

  function formatHours(seconds: number): string {
    const minutes = Math.round(Math.abs(seconds) / 60);
    const wholeHours = formatCount(Math.floor(minutes / 60), locale);
    return `${seconds < 0 ? '-' : ''}${wholeHours}:${String(minutes % 60).padStart(2, '0')}`;
  }

  return {
    locale,
    count: (count) => formatCount(count, locale),
    quantity: (quantity, decimals) => formatQuantity(quantity, decimals, locale),
    money: (value, currency) =>
      formatMoney(value, currency, locale, currency === companyCurrency ? 'narrowSymbol' : 'code'),
    date: (date, options) =>
      options
        ? new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' })
        : dateFormat.format(new Date(date)),
    day: (date) => weekdayFormat.format(new Date(date)),
    dateRange: formatDateRange,
    time: (timestamp) => timeFormat.format(new Date(timestamp)),
    dateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
    hours: formatHours,
    getToday,
  };
}
