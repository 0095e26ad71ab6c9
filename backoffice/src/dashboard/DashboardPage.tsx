import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBarChartOutline, IoSunnyOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { ErrorState } from '../common/ErrorState';
import { useFormat } from '../common/useFormat';
import { LiveBadge } from '../live/LiveBadge';
import { RefusedEntriesBanner } from '../refused-entries/RefusedEntriesBanner';
import { getReportPath } from '../reports/filters';
import { MissingRateBanner } from '../reports/MissingRateBanner';
import { OverviewSkeleton } from '../reports/OverviewSkeleton';
import { TotalCards } from '../reports/TotalCards';
import { hasEntries, useYieldReport, type YieldReport } from '../reports/useYieldReport';
import { ProvisionalWorkersBanner } from '../workers/ProvisionalWorkersBanner';
import classes from './DashboardPage.module.css';
import { HourlyChart } from './HourlyChart';
import { SessionsCard } from './SessionsCard';
import { SetupChecklist } from './SetupChecklist';
import { UnreportedDevicesCard } from './UnreportedDevicesCard';

interface DayOverviewProps {
  dashboard: Schemas['Dashboard'];
  report: YieldReport;
}

function DayOverview({ dashboard, report }: DayOverviewProps): ReactNode {
  const { t } = useTranslation('dashboard');
  const { date, hours, sessions, unreportedDevices } = dashboard;
  const filters = { dateFrom: date, dateTo: date };
  return (
    <>
      {hasEntries(report) && <TotalCards report={report} filters={filters} />}
      <MissingRateBanner filters={filters} unpricedEntryCount={report.totals.unpricedEntryCount} />
      <div className={classes.columns}>
        {hasEntries(report) ? (
          <HourlyChart report={report} hours={hours} />
        ) : (
          <Card>
            <EmptyState
              icon={IoSunnyOutline}
              title={t('empty.title')}
              description={t('empty.description')}
            />
          </Card>
        )}
        <UnreportedDevicesCard devices={unreportedDevices} />
      </div>
      {sessions.length > 0 && <SessionsCard sessions={sessions} today={date} />}
    </>
  );
}

export function DashboardPage(): ReactNode {
  const { t } = useTranslation(['dashboard', 'common']);
  const format = useFormat();
  const dashboardQuery = api.useQuery('get', '/admin/dashboard');
  const dashboard = dashboardQuery.data;
  const date = dashboard?.date ?? format.getToday();
  const filters = { dateFrom: date, dateTo: date };
  const reportQuery = useYieldReport(filters, 'task');
  const report = reportQuery.data;

  function renderContent(): ReactNode {
    if (dashboard && !dashboard.setupProgress.entry)
      return <SetupChecklist progress={dashboard.setupProgress} />;
    if (dashboard && report) return <DayOverview dashboard={dashboard} report={report} />;
    const error = dashboardQuery.error ?? reportQuery.error;
    if (!error) return <OverviewSkeleton />;
    const refetch = (): unknown => Promise.all([dashboardQuery.refetch(), reportQuery.refetch()]);
    return (
      <Card>
        <ErrorState error={error} onRetry={refetch} />
      </Card>
    );
  }

  return (
    <>
      <PageHeader
        title={t('common:navigation.today')}
        description={format.date(date, { dateStyle: 'full' })}
      >
        <LiveBadge />
        {dashboard?.setupProgress.entry && (
          <Button
            component={Link}
            to={getReportPath(filters)}
            leftSection={<IoBarChartOutline size={18} aria-hidden />}
          >
            {t('openReport')}
          </Button>
        )}
      </PageHeader>
      <RefusedEntriesBanner />
      <ProvisionalWorkersBanner />
      {renderContent()}
    </>
  );
}
