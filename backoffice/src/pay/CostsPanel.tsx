import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLeafOutline } from 'react-icons/io5';

import { EmptyState } from '../common/EmptyState';
import { PagedTable } from '../common/PagedTable';
import { usePaging } from '../common/paging';
import type { PeriodPanelProps } from './pay-api';
import { useAmountColumn } from './useAmountColumn';

export function CostsPanel({ summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const createAmountColumn = useAmountColumn();
  const paging = usePaging(summary.costs);
  if (summary.costs.length === 0)
    return (
      <EmptyState
        icon={IoLeafOutline}
        title={t('period.emptyTitle')}
        description={t('period.emptyDescription')}
      />
    );
  return (
    <>
      <PagedTable
        {...paging}
        idAccessor={(row) => JSON.stringify(row)}
        columns={[
          {
            accessor: 'fieldName',
            title: t('columns.field'),
            cellsStyle: ({ fieldName }) => ({ fontWeight: fieldName ? 600 : undefined }),
            render: ({ fieldName }) => fieldName ?? t('costs.unallocated'),
          },
          {
            accessor: 'costCenterName',
            title: t('columns.costCenter'),
            render: (row) => row.costCenterName && `${row.costCenterCode} · ${row.costCenterName}`,
          },
          createAmountColumn('piecePay'),
          createAmountColumn('otherPay'),
          createAmountColumn('cost', { isTotal: true }),
        ]}
      />
      <Text size="xs" c="dimmed" p={8}>
        {t('costs.hint')}
      </Text>
    </>
  );
}
