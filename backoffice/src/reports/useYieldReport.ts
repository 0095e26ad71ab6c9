import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { api, type Schemas } from '../api/client';
import type { Grouping, ReportFilters } from './filters';

export type YieldReport = Schemas['YieldReport'];

/** Keeps the previous report on screen, as placeholder data, while changed filters load. */
export function useYieldReport(
  filters: ReportFilters,
  groupBy: Grouping,
): UseQueryResult<YieldReport, unknown> {
  return api.useQuery(
    'get',
    '/admin/reports/yield',
    { params: { query: { ...filters, groupBy } } },
    { placeholderData: keepPreviousData },
  );
}

/** Includes voided and excluded entries. */
export function countAllEntries(totals: Schemas['YieldTotals']): number {
  return totals.entryCount + totals.voidedEntryCount + totals.excludedEntryCount;
}

export function hasEntries({ totals }: YieldReport): boolean {
  return countAllEntries(totals) > 0;
}
