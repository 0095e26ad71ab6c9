import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoBasketOutline, IoFunnelOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { useUrlDateRange } from '../common/useUrlDateRange';
import { useUrlParameters } from '../common/useUrlParameters';
import { LiveBadge } from '../live/LiveBadge';
import { CorrectionConflictBanner } from '../payroll-exceptions/CorrectionConflictBanner';
import { RefusedEntriesBanner } from '../refused-entries/RefusedEntriesBanner';
import { BreakdownCard } from './BreakdownCard';
import { EntryDrawer } from './EntryDrawer';
import { UnreportedDevicesLink } from './UnreportedDevicesLink';
import { YieldExportMenu } from './YieldExportMenu';
import { FilterBar } from './FilterBar';
import { ENTRY_KINDS, hasRecordFilters, pickRecordFilters, VIEWS } from './filters';
import { YieldOverview } from './YieldOverview';

export function YieldReportPage(): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [parameters, updateParameters] = useUrlParameters();
  const [dateRange] = useUrlDateRange();
  const filters = { ...dateRange, ...pickRecordFilters(parameters) };
  const view = VIEWS.find((value) => value === parameters.view) ?? 'worker';
  const kind = ENTRY_KINDS.find((value) => value === parameters.kind) ?? 'all';

  const emptyState = hasRecordFilters(filters) ? (
    <EmptyState
      icon={IoFunnelOutline}
      title={t('noMatch.title')}
      description={t('noMatch.description')}
    />
  ) : (
    <EmptyState
      icon={IoBasketOutline}
      title={t('empty.title')}
      description={t('empty.description')}
    />
  );

  return (
    <>
      <PageHeader title={t('common:navigation.yieldReport')}>
        <UnreportedDevicesLink />
        <LiveBadge />
        <Button
          component={Link}
          to="/yield/tally"
          variant="default"
          leftSection={<IoAdd size={20} aria-hidden />}
        >
          {t('addEntries')}
        </Button>
        <YieldExportMenu
          filters={filters}
          kind={kind}
          grouping={view === 'entries' ? 'worker' : view}
        />
      </PageHeader>
      <FilterBar filters={filters} onChange={updateParameters} />
      <CorrectionConflictBanner dates={dateRange} />
      <RefusedEntriesBanner />
      <YieldOverview
        filters={filters}
        emptyState={emptyState}
        onSelectDay={(date) => updateParameters({ dateFrom: date, dateTo: date })}
      >
        {({ totals }) => (
          <BreakdownCard filters={filters} totals={totals} view={view} kind={kind} />
        )}
      </YieldOverview>
      <EntryDrawer />
    </>
  );
}
