import dayjs from 'dayjs';

import { addDays, getMonth, type DateRange } from '../common/date-range';

const DAYS_PER_WEEK = 7;
const HALF_MONTH_DAYS = 15;

function suggestAfter(previous: DateRange): DateRange {
  const dateFrom = addDays(previous.dateTo, 1);
  const month = getMonth(previous.dateFrom, 0);
  const middle = addDays(month.dateFrom, HALF_MONTH_DAYS - 1);
  const startsMonth = previous.dateFrom === month.dateFrom;
  const endsMonth = previous.dateTo === month.dateTo;

  if (startsMonth && endsMonth) return getMonth(dateFrom, 0);
  if (startsMonth && previous.dateTo === middle) return { dateFrom, dateTo: month.dateTo };
  if (endsMonth && previous.dateFrom === addDays(middle, 1))
    return { dateFrom, dateTo: addDays(dateFrom, HALF_MONTH_DAYS - 1) };
  return {
    dateFrom,
    dateTo: addDays(dateFrom, dayjs(previous.dateTo).diff(previous.dateFrom, 'day')),
  };
}

/** Continues the rhythm of `previous`: months, half months or a number of days. */
export function suggestPeriodDates(previous: DateRange | undefined, today: string): DateRange {
  if (previous) return suggestAfter(previous);
  const monday = addDays(today, -((dayjs(today).day() + 6) % DAYS_PER_WEEK));
  return { dateFrom: monday, dateTo: addDays(monday, DAYS_PER_WEEK - 1) };
}
