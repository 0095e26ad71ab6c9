import { Anchor, Group, Text, VisuallyHidden } from '@mantine/core';
import { DataTable, type DataTableColumn } from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoKeypadOutline, IoScaleOutline } from 'react-icons/io5';

import type { Schemas } from '../api/client';
import { Person } from '../common/Person';
import { useFormat } from '../common/useFormat';
import { formatEntryAmount, formatEntryQuantity } from './entry-format';
import { EntryBadges } from './EntryBadges';

type ReportEntry = Schemas['ReportEntry'];

interface EntryTableProps {
  entries: ReportEntry[];
  onOpenEntry: (entryId: string) => void;
}

function TwoLines({ text, caption }: { text: string; caption: string }): ReactNode {
  return (
    <>
      {text}
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}

function getFigureStyle({ status }: ReportEntry, fontWeight?: number) {
  if (status === 'active') return { fontWeight };
  return { color: 'var(--color-text-muted)', textDecoration: 'line-through' };
}

export function EntryTable({ entries, onOpenEntry }: EntryTableProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();

  const columns: DataTableColumn<ReportEntry>[] = [
    {
      accessor: 'workerName',
      title: t('columns.worker'),
      // The button makes the row reachable by keyboard; its click bubbles to onRowClick.
      render: ({ workerName, contractorName }) => (
        <Anchor component="button" c="inherit" fw="inherit" ta="left" underline="never">
          <Person name={workerName} caption={contractorName ?? t('common:ownWorkers')} />
        </Anchor>
      ),
    },
    {
      accessor: 'date',
      title: t('columns.day'),
      noWrap: true,
      render: (entry) => (
        <TwoLines text={format.date(entry.date)} caption={format.time(entry.capturedAt)} />
      ),
    },
    {
      accessor: 'taskName',
      title: t('columns.task'),
      render: (entry) => <TwoLines text={entry.taskName} caption={entry.fieldName} />,
    },
    {
      accessor: 'source',
      title: t('columns.source'),
      render: ({ source }) => (
        <Group gap={6} c="dimmed" wrap="nowrap">
          {source === 'scale' ? <IoScaleOutline aria-hidden /> : <IoKeypadOutline aria-hidden />}
          {t(`sources.${source}`)}
        </Group>
      ),
    },
    {
      accessor: 'status',
      title: <VisuallyHidden>{t('columns.status')}</VisuallyHidden>,
      render: (entry) => <EntryBadges entry={entry} />,
    },
    {
      accessor: 'quantity',
      title: t('columns.quantity'),
      textAlign: 'right',
      noWrap: true,
      cellsStyle: (entry) => getFigureStyle(entry),
      render: (entry) => formatEntryQuantity(format, entry),
    },
    {
      accessor: 'payableAmount',
      title: t('amount'),
      textAlign: 'right',
      noWrap: true,
      cellsStyle: (entry) => getFigureStyle(entry, 700),
      render: (entry) => formatEntryAmount(format, entry),
    },
  ];

  return (
    <DataTable
      columns={columns}
      records={entries}
      highlightOnHover
      verticalSpacing={6}
      onRowClick={({ record }) => onOpenEntry(record.id)}
    />
  );
}
