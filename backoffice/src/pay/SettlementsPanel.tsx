import { Button, Group, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { PagedTable } from '../common/PagedTable';
import { usePaging } from '../common/paging';
import type { PeriodPanelProps } from './pay-api';
import { useAmountColumn } from './useAmountColumn';

export function SettlementsPanel({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation(['pay', 'records']);
  const createAmountColumn = useAmountColumn();
  const paging = usePaging(summary.settlements);

  const renderLink = (page: string, contractorId: string, label: string): ReactNode => (
    <Button
      component={Link}
      to={`/${page}/${period.id}?contractorId=${contractorId}`}
      size="xs"
      variant="default"
    >
      {label}
    </Button>
  );

  return (
    <PagedTable
      {...paging}
      idAccessor={({ contractorId, currency }) => contractorId + currency}
      columns={[
        {
          accessor: 'contractorName',
          title: t('columns.contractor'),
          cellsStyle: () => ({ fontWeight: 600 }),
        },
        { accessor: 'workerCount', title: t('tabs.workers'), textAlign: 'right' },
        createAmountColumn('pay'),
        createAmountColumn('commission'),
        { ...createAmountColumn('cost', { isTotal: true }), title: t('settlement.total') },
        {
          accessor: 'actions',
          title: <VisuallyHidden>{t('records:list.actions')}</VisuallyHidden>,
          render: ({ contractorId }) => (
            <Group gap="xs" justify="flex-end" wrap="nowrap">
              {renderLink('settlements', contractorId, t('settlement.title'))}
              {renderLink('statements', contractorId, t('statement.titleOfAll'))}
            </Group>
          ),
        },
      ]}
    />
  );
}
