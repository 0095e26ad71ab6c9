import type { UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '../api/client';
import type { DateRange } from '../common/date-range';

export function useExceptionCounts({
  dateFrom,
  dateTo,
}: DateRange): UseQueryResult<Schemas['ExceptionCount'][], unknown> {
  return api.useQuery('get', '/admin/payroll-exceptions/counts', {
    params: { query: { dateFrom, dateTo } },
  });
}

export function useOpenExceptions(dates: DateRange): { count: number; isBlocking: boolean } {
  const { data: counts = [] } = useExceptionCounts(dates);
  return {
    count: counts.reduce((total, { openCount }) => total + openCount, 0),
    isBlocking: counts.some(({ openCount, blocksClosing }) => blocksClosing && openCount > 0),
  };
}
