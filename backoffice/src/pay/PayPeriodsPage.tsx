import { Anchor, Badge, Button, Skeleton, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWalletOutline } from 'react-icons/io5';
import { Link, useMatch, useNavigate } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PagedTable } from '../common/PagedTable';
import { PageHeader } from '../common/PageHeader';
import { usePaging } from '../common/paging';
import { QueryState } from '../common/QueryState';
import { AddButton } from '../common/records/AddButton';
import { useFormat } from '../common/useFormat';
import { buildPath, useUrlParameters } from '../common/useUrlParameters';
import { usePaySummary, type PayPeriod } from './pay-api';
import { suggestPeriodDates } from './period-dates';
import { PeriodForm } from './PeriodForm';
import { PeriodStatus } from './PeriodStatus';

type PeriodList = Schemas['PayPeriodList'];
type Row = PayPeriod | Schemas['UncoveredDates'];

function Totals({ totals }: { totals: Schemas['CurrencyTotal'][] }): ReactNode {
  const format = useFormat();
  const texts = totals.map(({ amount, currency }) => format.money(amount, currency));
  return <b>{texts.join(' · ') || '–'}</b>;
}

function OpenTotals({ period }: { period: PayPeriod }): ReactNode {
  const { data, isPending } = usePaySummary(period.id);
  if (isPending) return <Skeleton h={14} w={90} ml="auto" />;
  const totals = data?.totals.map(({ pay, currency }) => ({ amount: pay, currency }));
  return <Totals totals={totals ?? []} />;
}

function PeriodTable({ list }: { list: PeriodList }): ReactNode {
  const { t } = useTranslation('pay');
  const format = useFormat();
  const rows: Row[] = [...list.items, ...list.uncoveredDates];
  const paging = usePaging(
    rows.toSorted((first, second) => second.dateFrom.localeCompare(first.dateFrom)),
  );

  function renderDates(row: Row): ReactNode {
    const dates = format.dateRange(row.dateFrom, row.dateTo);
    if (!('id' in row)) return dates;
    return (
      <Anchor component={Link} to={`/pay/${row.id}`} display="block" py={8}>
        {dates}
      </Anchor>
    );
  }

  function renderNote(row: Row): string {
    if (!('id' in row)) return t('periods.uncoveredDays', { count: row.dayCount });
    if (!row.closedAt) return '';
    return t('period.closedBy', { name: row.closedByName, time: format.dateTime(row.closedAt) });
  }

  function renderPay(row: Row): ReactNode {
    if ('id' in row)
      return row.totals ? <Totals totals={row.totals} /> : <OpenTotals period={row} />;
    const isAfterLatest = list.items.every(({ dateTo }) => dateTo < row.dateFrom);
    const dates = isAfterLatest ? {} : { dateFrom: row.dateFrom, dateTo: row.dateTo };
    return (
      <Button component={Link} to={buildPath('/pay/new', dates)} size="xs" variant="default">
        {t('periods.add')}
      </Button>
    );
  }

  return (
    <PagedTable
      {...paging}
      idAccessor="dateFrom"
      columns={[
        { accessor: 'dateFrom', title: t('columns.dates'), noWrap: true, render: renderDates },
        {
          accessor: 'status',
          title: t('columns.status'),
          render: (row) =>
            'id' in row ? (
              <PeriodStatus period={row} />
            ) : (
              <Badge color="info">{t('status.uncovered')}</Badge>
            ),
        },
        {
          accessor: 'note',
          title: <VisuallyHidden>{t('columns.description')}</VisuallyHidden>,
          render: (row) => (
            <Text size="sm" c="dimmed">
              {renderNote(row)}
            </Text>
          ),
        },
        { accessor: 'pay', title: t('figures.pay'), textAlign: 'right', render: renderPay },
      ]}
    />
  );
}

function NewPeriodForm({ latestPeriod }: { latestPeriod?: PayPeriod }): ReactNode {
  const navigate = useNavigate();
  const [{ dateFrom, dateTo }] = useUrlParameters();
  const today = useFormat().getToday();
  const dates = dateFrom && dateTo ? { dateFrom, dateTo } : suggestPeriodDates(latestPeriod, today);
  return <PeriodForm dates={dates} onClose={() => void navigate('/pay')} />;
}

export function PayPeriodsPage(): ReactNode {
  const { t } = useTranslation('pay');
  const query = api.useQuery('get', '/admin/pay-periods');
  const isAdding = useMatch('/pay/new') !== null;
  return (
    <>
      <PageHeader title={t('periods.title')} description={t('periods.description')}>
        <AddButton pagePath="/pay">{t('periods.add')}</AddButton>
      </PageHeader>
      {query.data?.hasWaitingAdjustments && <Banner tone="warning">{t('periods.waiting')}</Banner>}
      <Card px={12} py={8}>
        <QueryState query={query}>
          {(list) =>
            list.items.length > 0 ? (
              <PeriodTable list={list} />
            ) : (
              <EmptyState
                icon={IoWalletOutline}
                title={t('periods.emptyTitle')}
                description={t('periods.emptyDescription')}
              >
                <Button component={Link} to="/settings" variant="default">
                  {t('periods.setMinimum')}
                </Button>
              </EmptyState>
            )
          }
        </QueryState>
      </Card>
      {isAdding && query.data && <NewPeriodForm latestPeriod={query.data.items[0]} />}
    </>
  );
}
