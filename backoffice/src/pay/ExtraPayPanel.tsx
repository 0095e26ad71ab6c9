import { Badge, Button, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoGiftOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Person } from '../common/Person';
import { QueryState } from '../common/QueryState';
import { useRecordList, type RecordOf } from '../common/records/record-api';
import { RecordTable, type RecordTableProps } from '../common/records/RecordTable';
import { ActivationMenuItem, RowMenu } from '../common/records/RowMenu';
import { useActivation } from '../common/records/useActivation';
import { useListState } from '../common/records/useListState';
import { useFormat } from '../common/useFormat';
import type { PeriodPanelProps } from './pay-api';

const PATH = '/admin/extra-pay';

function useColumns(): RecordTableProps<RecordOf<typeof PATH>>['columns'] {
  const { t } = useTranslation(['pay', 'records']);
  const format = useFormat();
  return [
    {
      accessor: 'workerName',
      title: t('columns.worker'),
      sortable: true,
      render: ({ workerName }) => <Person name={workerName} />,
    },
    {
      accessor: 'workDate',
      title: t('columns.date'),
      sortable: true,
      noWrap: true,
      render: ({ workDate }) => format.day(workDate),
    },
    {
      accessor: 'reason',
      title: t('columns.reason'),
      render: ({ kind, reason, administratorName }) => (
        <>
          {reason}
          <Text size="xs" c="dimmed">{`${t(`kinds.${kind}`)} · ${administratorName}`}</Text>
        </>
      ),
    },
    {
      accessor: 'amount',
      title: t('columns.amount'),
      textAlign: 'right',
      noWrap: true,
      render: ({ amount, currency, active }) =>
        active ? (
          <b>{format.money(amount, currency)}</b>
        ) : (
          <>
            <Badge color="neutral">{t('records:status.inactive')}</Badge>{' '}
            <del>{format.money(amount, currency)}</del>
          </>
        ),
    },
  ];
}

export function ExtraPayPanel({ period }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const { id, dateFrom, dateTo, closedAt } = period;
  const list = useListState('workDate');
  const query = useRecordList(PATH, { ...list.query, active: undefined, dateFrom, dateTo });
  const toggleActive = useActivation(PATH);
  const columns = useColumns();
  return (
    <>
      <Group p={8} justify="space-between" wrap="nowrap">
        <Button
          component={Link}
          to={`/pay/${id}/extra-pay?tab=extraPay`}
          preventScrollReset
          flex="none"
          leftSection={<IoAdd size={20} aria-hidden />}
        >
          {t('extraPay.add')}
        </Button>
        {closedAt && <Banner tone="info">{t('extraPay.closedHint')}</Banner>}
      </Group>
      <QueryState query={query}>
        {(data) =>
          data.totalCount === 0 ? (
            <EmptyState
              icon={IoGiftOutline}
              title={t('extraPay.emptyTitle')}
              description={t('extraPay.emptyDescription')}
            />
          ) : (
            <RecordTable
              list={list}
              data={data}
              isOutdated={query.isPlaceholderData}
              columns={columns}
              renderActions={(record) => (
                <RowMenu name={record.workerName}>
                  <ActivationMenuItem
                    active={record.active}
                    onClick={() => toggleActive(record, record.reason)}
                  />
                </RowMenu>
              )}
            />
          )
        }
      </QueryState>
    </>
  );
}
