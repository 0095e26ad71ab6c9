import { parseDateRange, type DateRange } from './date-range';
import { useFormat } from './useFormat';
import { useUrlParameters } from './useUrlParameters';

/** Keeps a date range in the URL's `dateFrom` and `dateTo` parameters. */
export function useUrlDateRange(): [DateRange, (range: DateRange) => void] {
  const [parameters, updateParameters] = useUrlParameters();
  return [parseDateRange(parameters, useFormat().getToday()), updateParameters];
}
