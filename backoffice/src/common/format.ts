import { formatCount, formatMoney, formatQuantity } from '@yieldband/shared/formatting';

/** A `date` is a plain YYYY-MM-DD date. A `timestamp` is shown in the company's time zone. */
export interface Format {
  locale: string;
  count: (count: number) => string;
  quantity: (quantity: string, decimals: number) => string;
  money: (value: string, currency: string) => string;
  date: (date: string, options?: Intl.DateTimeFormatOptions) => string;
  dateRange: (dateFrom: string, dateTo: string) => string;
  time: (timestamp: string) => string;
  dateTime: (timestamp: string) => string;
  /** Returns the current date in the company's time zone, as YYYY-MM-DD. */
  getToday: () => string;
}

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_OPTIONS = { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;

export function createFormat(locale: string, timeZone: string): Format {
  // `new Date('2027-01-10')` is midnight UTC, so a plain date must be formatted in UTC.
  const dateFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, timeZone: 'UTC' });
  const timeFormat = new Intl.DateTimeFormat(locale, { ...TIME_OPTIONS, timeZone });
  const dateTimeFormat = new Intl.DateTimeFormat(locale, {
    ...DATE_OPTIONS,
    ...TIME_OPTIONS,
    timeZone,
  });
  return {
    locale,
    count: (count) => formatCount(count, locale),
    quantity: (quantity, decimals) => formatQuantity(quantity, decimals, locale),
    money: (value, currency) => formatMoney(value, currency, locale),
    date: (date, options) =>
      options
        ? new Date(date).toLocaleDateString(locale, { ...options, timeZone: 'UTC' })
        : dateFormat.format(new Date(date)),
    dateRange: (dateFrom, dateTo) => dateFormat.formatRange(new Date(dateFrom), new Date(dateTo)),
    time: (timestamp) => timeFormat.format(new Date(timestamp)),
    dateTime: (timestamp) => dateTimeFormat.format(new Date(timestamp)),
    // Swedish dates are written in ISO 8601 order.
    getToday: () => new Date().toLocaleDateString('sv', { timeZone }),
  };
}
