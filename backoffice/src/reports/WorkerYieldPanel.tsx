import { Button, Group, Stack, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBasketOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Card } from '../common/Card';
import { DateRangeFilter } from '../common/DateRangeFilter';
import { EmptyState } from '../common/EmptyState';
import { useUrlDateRange } from '../common/useUrlDateRange';
import { EntryDrawer } from './EntryDrawer';
import { EntryList } from './EntryList';
import { getReportPath } from './filters';
import { countAllEntries } from './useYieldReport';
import { YieldOverview } from './YieldOverview';

export function WorkerYieldPanel({ workerId }: { workerId: string }): ReactNode {
  const { t } = useTranslation('reports');
  const [dateRange, setDateRange] = useUrlDateRange();
  const filters = { ...dateRange, workerId };

  return (
    <Stack component="section" aria-label={t('workerPanel.title')}>
      <Group gap={8}>
        <Title order={2} fz={18} flex={1}>
          {t('workerPanel.title')}
        </Title>
        <DateRangeFilter value={dateRange} onChange={setDateRange} />
        <Button component={Link} to={getReportPath({ ...filters, view: 'day' })} variant="default">
          {t('workerPanel.openReport')}
        </Button>
      </Group>
      <YieldOverview
        filters={filters}
        emptyState={
          <EmptyState
            icon={IoBasketOutline}
            title={t('empty.title')}
            description={t('empty.description')}
          />
        }
        onSelectDay={(date) => setDateRange({ dateFrom: date, dateTo: date })}
      >
        {({ totals }) => (
          <Card px={8} py={12}>
            <EntryList
              key={JSON.stringify(filters)}
              filters={filters}
              kind="all"
              totalCount={countAllEntries(totals)}
            />
          </Card>
        )}
      </YieldOverview>
      <EntryDrawer />
    </Stack>
  );
}
