import { Badge } from '@mantine/core';
import i18next from 'i18next';
import type { DataTableColumn } from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function StatusBadge({ active }: { active: boolean }): ReactNode {
  const { t } = useTranslation('records');
  return (
    <Badge color={active ? 'success' : 'neutral'} miw="max-content">
      {t(active ? 'status.active' : 'status.inactive')}
    </Badge>
  );
}

export function createStatusColumn<Item extends { active: boolean }>(): DataTableColumn<Item> {
  return {
    accessor: 'active',
    title: i18next.t('status.label', { ns: 'records' }),
    width: 120,
    render: ({ active }) => <StatusBadge active={active} />,
  };
}
