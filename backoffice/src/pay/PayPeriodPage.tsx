import { Group, Stack, Tabs } from '@mantine/core';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router';

import { Card } from '../common/Card';
import { PageHeader } from '../common/PageHeader';
import { QueryState } from '../common/QueryState';
import { useCloseForm } from '../common/records/useCloseForm';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import { OpenExceptionBadge } from '../payroll-exceptions/OpenExceptionNotices';
import { PayrollExceptionsPanel } from '../payroll-exceptions/PayrollExceptionsPanel';
import { RefusedEntriesBanner } from '../refused-entries/RefusedEntriesBanner';
import { ProvisionalWorkersBanner } from '../workers/ProvisionalWorkersBanner';
import { AdjustmentsPanel } from './AdjustmentsPanel';
import { CostsPanel } from './CostsPanel';
import { ExtraPayForm } from './ExtraPayForm';
import { ExtraPayPanel } from './ExtraPayPanel';
import { usePayPeriod, usePaySummary, type PayPeriod, type PeriodPanelProps } from './pay-api';
import { PeriodActions } from './PeriodActions';
import { PeriodForm } from './PeriodForm';
import { PeriodOverview } from './PeriodOverview';
import { PeriodStatus } from './PeriodStatus';
import { SettlementsPanel } from './SettlementsPanel';
import { WorkersPanel } from './WorkersPanel';

function ReviewPanel({ period }: PeriodPanelProps): ReactNode {
  return (
    <Stack p={8}>
      <RefusedEntriesBanner />
      <ProvisionalWorkersBanner />
      <PayrollExceptionsPanel period={period} />
    </Stack>
  );
}

const PERIOD_TABS = {
  workers: WorkersPanel,
  review: ReviewPanel,
  contractors: SettlementsPanel,
  costs: CostsPanel,
  extraPay: ExtraPayPanel,
  adjustments: AdjustmentsPanel,
} satisfies Record<string, ComponentType<PeriodPanelProps>>;

type Tab = keyof typeof PERIOD_TABS;

function PeriodTabs({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const [parameters, updateParameters] = useUrlParameters();
  const isHidden: Partial<Record<Tab, boolean>> = {
    contractors: summary.settlements.length === 0,
    adjustments: summary.adjustmentCount === 0,
  };
  const tabs = (Object.keys(PERIOD_TABS) as Tab[]).filter((name) => !isHidden[name]);
  const tab = tabs.find((name) => name === parameters.tab) ?? 'workers';
  const Panel = PERIOD_TABS[tab];
  return (
    <Card p={12}>
      <Tabs
        value={tab}
        onChange={(value) => updateParameters({ tab: value, page: null, search: null })}
      >
        <Tabs.List aria-label={t('tabs.label')} px={8} pb={4}>
          {tabs.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`tabs.${name}`)}
              {name === 'review' && !period.closedAt && <OpenExceptionBadge dates={period} />}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={tab} mih={240}>
          <Panel period={period} summary={summary} />
        </Tabs.Panel>
      </Tabs>
    </Card>
  );
}

function PeriodHeader({ period, children }: { period: PayPeriod; children: ReactNode }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const { closedAt, closedByName: name } = period;
  return (
    <PageHeader
      title={format.dateRange(period.dateFrom, period.dateTo)}
      backPath="/pay"
      description={
        <Group gap="xs" wrap="nowrap">
          <PeriodStatus period={period} />
          {closedAt && t('period.closedBy', { name, time: format.dateTime(closedAt) })}
        </Group>
      }
    >
      {children}
    </PageHeader>
  );
}

export function PayPeriodPage(): ReactNode {
  const { periodId = '', action } = useParams();
  const periodQuery = usePayPeriod(periodId);
  const summaryQuery = usePaySummary(periodId);
  const closeForm = useCloseForm(`/pay/${periodId}`);
  return (
    <QueryState query={periodQuery}>
      {(period) => (
        <>
          <PeriodHeader period={period}>
            {summaryQuery.data && <PeriodActions period={period} summary={summaryQuery.data} />}
          </PeriodHeader>
          <QueryState query={summaryQuery}>
            {(summary) => (
              <>
                <PeriodOverview period={period} summary={summary} />
                <PeriodTabs period={period} summary={summary} />
              </>
            )}
          </QueryState>
          {action === 'dates' && <PeriodForm id={period.id} dates={period} onClose={closeForm} />}
          {action === 'extra-pay' && <ExtraPayForm period={period} onClose={closeForm} />}
        </>
      )}
    </QueryState>
  );
}
