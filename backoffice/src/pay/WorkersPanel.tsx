import { Anchor, Badge, Box, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPeopleOutline, IoSearch } from 'react-icons/io5';
import { Link } from 'react-router';

import { EmptyState } from '../common/EmptyState';
import { PagedTable } from '../common/PagedTable';
import { usePaging } from '../common/paging';
import { Person } from '../common/Person';
import { SearchInput } from '../common/records/SearchInput';
import { useFormat } from '../common/useFormat';
import { listUsedParts, type PeriodPanelProps, type WorkerPay } from './pay-api';
import { useAmountColumn } from './useAmountColumn';

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}

function filterRows(rows: WorkerPay[], search: string): WorkerPay[] {
  const words = normalizeText(search).split(/\s+/);
  return rows.filter(({ workerName, employeeCode, contractorName }) => {
    const text = normalizeText([workerName, employeeCode, contractorName].join(' '));
    return words.every((word) => text.includes(word));
  });
}

function WorkerLink({ row, periodId }: { row: WorkerPay; periodId: string }): ReactNode {
  const { t } = useTranslation(['pay', 'common']);
  const details = [row.employeeCode, row.contractorName ?? t('common:ownWorkers')];
  const caption = (
    <Group gap="0 8px">
      {details.filter(Boolean).join(' · ')}
      {row.hasUnpricedWork && <Badge color="info">{t('noRate')}</Badge>}
    </Group>
  );
  return (
    <Anchor
      component={Link}
      to={`/statements/${periodId}?workerId=${row.workerId}`}
      c="inherit"
      fw={400}
    >
      <Person name={row.workerName} caption={caption} />
    </Anchor>
  );
}

export function WorkersPanel({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation(['pay', 'common', 'records']);
  const format = useFormat();
  const createAmountColumn = useAmountColumn();
  const [search, setSearch] = useState('');
  const rows = filterRows(summary.workers, search);
  const paging = usePaging(rows);

  function changeSearch(text: string): void {
    setSearch(text);
    paging.onPageChange(1);
  }

  if (summary.workers.length === 0)
    return (
      <EmptyState
        icon={IoPeopleOutline}
        title={t('period.emptyTitle')}
        description={t('period.emptyDescription')}
      />
    );
  return (
    <>
      <Box p={8}>
        <SearchInput label={t('period.search')} value={search} onChange={changeSearch} />
      </Box>
      {rows.length === 0 ? (
        <EmptyState
          icon={IoSearch}
          tone="info"
          title={t('common:filters.noMatch')}
          description={t('records:list.noMatchDescription')}
        />
      ) : (
        <PagedTable
          {...paging}
          idAccessor={(row) => [row.workerId, row.contractorId, row.currency].join()}
          columns={[
            {
              accessor: 'workerName',
              title: t('columns.worker'),
              render: (row) => <WorkerLink row={row} periodId={period.id} />,
            },
            {
              accessor: 'paidSeconds',
              title: t('columns.hours'),
              textAlign: 'right',
              hidden: !summary.totals.some(({ paidSeconds }) => paidSeconds > 0),
              render: ({ paidSeconds }) => (paidSeconds ? format.hours(paidSeconds) : '–'),
            },
            ...listUsedParts(summary.workers).map((part) => createAmountColumn(part)),
            createAmountColumn('pay', { isTotal: true }),
          ]}
        />
      )}
    </>
  );
}
