import { Stack } from '@mantine/core';
import type { ReactNode } from 'react';

import { Card } from '../common/Card';
import { ErrorState } from '../common/ErrorState';
import { DailyChart } from './DailyChart';
import type { ReportFilters } from './filters';
import { MissingRateBanner } from './MissingRateBanner';
import { OverviewSkeleton } from './OverviewSkeleton';
import { TotalCards } from './TotalCards';
import { hasEntries, useYieldReport, type YieldReport } from './useYieldReport';

interface YieldOverviewProps {
  filters: ReportFilters;
  emptyState: ReactNode;
  onSelectDay: (date: string) => void;
  /** Renders what follows the chart. */
  children: (report: YieldReport) => ReactNode;
}

/** The totals, the no-rate banner and the chart by day, with their loading and error states. */
export function YieldOverview(props: YieldOverviewProps): ReactNode {
  const { filters, emptyState, onSelectDay, children } = props;
  const { data: report, error, isPlaceholderData, refetch } = useYieldReport(filters, 'day');

  // Figures that could not be refreshed are not shown: somebody could pay from them.
  if (error) {
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }
  if (!report) return <OverviewSkeleton />;
  if (!hasEntries(report)) return <Card>{emptyState}</Card>;
  return (
    <Stack aria-busy={isPlaceholderData}>
      <TotalCards report={report} filters={filters} />
      <MissingRateBanner filters={filters} unpricedEntryCount={report.totals.unpricedEntryCount} />
      {filters.dateFrom !== filters.dateTo && (
        <DailyChart report={report} range={filters} onSelectDay={onSelectDay} />
      )}
      {children(report)}
    </Stack>
  );
}
