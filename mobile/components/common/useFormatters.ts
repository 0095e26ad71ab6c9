import {
  formatCount,
  formatMoney,
  formatQuantity,
  getDecimalSeparator,
} from '@yieldband/shared/formatting';
import type { TFunction } from 'i18next';
import moment from 'moment';
import { createContext, use } from 'react';

/** A plain date (YYYY-MM-DD), an ISO timestamp, or milliseconds since the epoch. */
type DateInput = string | number;

interface Formatters {
  /** YYYY-MM-DD. A component that reads it renders again when the date changes. */
  today: string;
  decimalSeparator: string;
  formatCount(count: number): string;
  /** "1,284.60" */
  formatQuantity(quantity: string, decimals: number): string;
  /** "1,284.60 kg" */
  formatQuantityWithUnit(quantity: string, unit: { name: string; decimals: number }): string;
  formatMoney(value: string, currency: string): string;
  /** "10:42" */
  formatTime(value: DateInput): string;
  /** "10 Jan" */
  formatDate(value: DateInput): string;
  /** "10 January", for a sentence, where an abbreviation's full stop could double. */
  formatLongDate(value: DateInput): string;
  /** "Today", "Yesterday" or "Sun 17 Jan" */
  formatDay(value: DateInput): string;
  /** "Today, 10:42" */
  formatDayAndTime(value: DateInput): string;
}

export function createFormatters(locale: string, t: TFunction, today: string): Formatters {
  const createDateFormatter = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(locale, options);
    return (value: DateInput) => format.format(moment(value).toDate());
  };
  const formatWeekday = createDateFormatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatTime = createDateFormatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  const formatDay = (value: DateInput) => {
    if (moment(today).isSame(value, 'day')) return t('today');
    if (moment(today).subtract(1, 'day').isSame(value, 'day')) return t('yesterday');
    return formatWeekday(value);
  };

  return {
    today,
    decimalSeparator: getDecimalSeparator(locale),
    formatCount: (count) => formatCount(count, locale),
    formatQuantity: (quantity, decimals) => formatQuantity(quantity, decimals, locale),
    formatQuantityWithUnit: (quantity, unit) =>
      `${formatQuantity(quantity, unit.decimals, locale)} ${unit.name}`,
    formatMoney: (value, currency) => formatMoney(value, currency, locale),
    formatTime,
    formatDate: createDateFormatter({ day: 'numeric', month: 'short' }),
    formatLongDate: createDateFormatter({ day: 'numeric', month: 'long' }),
    formatDay,
    formatDayAndTime: (value) => `${formatDay(value)}, ${formatTime(value)}`,
  };
}

export const FormattersContext = createContext<Formatters | null>(null);

export function useFormatters(): Formatters {
  const formatters = use(FormattersContext);
  if (!formatters) throw new Error('useFormatters must be called inside LocaleProvider.');
  return formatters;
}
