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
