import { Table, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBriefcaseOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import type { Schemas } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PrintPage } from '../common/PrintPage';
import { QueryState } from '../common/QueryState';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import {
  listUsedParts,
  usePayPeriod,
  usePaySummary,
  type PeriodPanelProps,
  type WorkerPay,
} from './pay-api';
import { PayDocument } from './PayDocument';
import classes from './PayDocument.module.css';
import { PayLineTable } from './PayLineTable';

function WorkerTable({ rows }: { rows: WorkerPay[] }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const figures = [...listUsedParts(rows), 'pay' as const];
  return (
    <Table>
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('columns.worker')}</Table.Th>
          {figures.map((name) => (
            <Table.Th key={name} ta="right" style={{ whiteSpace: 'normal' }}>
              {t(`figures.${name}`)}
            </Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {rows.map((row) => (
          <Table.Tr key={row.workerId}>
            <Table.Td>
              {row.workerName}{' '}
              <Text span inherit c="dimmed">
                {row.employeeCode}
              </Text>
            </Table.Td>
            {figures.map((name) => (
              <Table.Td key={name} className={classes.number} fw={name === 'pay' ? 600 : undefined}>
                {Number(row[name]) ? format.money(row[name], row.currency) : '–'}
              </Table.Td>
            ))}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}

function SettlementSheet(
  props: PeriodPanelProps & { settlement: Schemas['Settlement'] },
): ReactNode {
  const { period, summary, settlement } = props;
  const { contractorId, currency, lines } = settlement;
  const { t } = useTranslation('pay');
  const format = useFormat();
  const rows = summary.workers.filter(
    (row) => row.contractorId === contractorId && row.currency === currency,
  );
  const commission = Number(settlement.commission) ? (['commission'] as const) : [];
  const parts = [...listUsedParts([settlement]), ...commission].map((name): [string, string] => [
    t(`figures.${name}`),
    format.money(settlement[name], currency),
  ]);
  return (
    <PayDocument
      title={t('settlement.title')}
      period={period}
      payeeName={settlement.contractorName}
      payeeDetails={[settlement.taxId, t('workerCount', { count: settlement.workerCount })]}
      totals={[[...parts, [t('settlement.total'), format.money(settlement.cost, currency)]]]}
    >
      {lines.length > 0 && <PayLineTable lines={lines} />}
      {rows.length > 0 && (
        <>
          <Title order={3}>{t('tabs.workers')}</Title>
          <WorkerTable rows={rows} />
        </>
      )}
    </PayDocument>
  );
}

export function SettlementsPage(): ReactNode {
  const { t } = useTranslation('pay');
  const { periodId = '' } = useParams();
  const [{ contractorId }] = useUrlParameters();
  const periodQuery = usePayPeriod(periodId);
  const summaryQuery = usePaySummary(periodId);
  const [period, summary] = [periodQuery.data, summaryQuery.data];
  const settlements =
    summary?.settlements.filter((item) => item.contractorId === contractorId) ?? [];
  return (
    <PrintPage
      title={t('settlement.title')}
      backPath={`/pay/${periodId}?tab=contractors`}
      canPrint={Boolean(period) && settlements.length > 0}
      notices={
        <QueryState<unknown> query={period ? summaryQuery : periodQuery}>
          {() =>
            settlements.length === 0 && (
              <EmptyState
                icon={IoBriefcaseOutline}
                title={t('period.emptyTitle')}
                description={t('period.emptyDescription')}
              />
            )
          }
        </QueryState>
      }
    >
      {period &&
        summary &&
        settlements.map((settlement) => (
          <SettlementSheet key={settlement.currency} {...{ period, summary, settlement }} />
        ))}
    </PrintPage>
  );
}
