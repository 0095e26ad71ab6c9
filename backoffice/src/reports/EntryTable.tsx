import { Anchor, Box, Group, Text, VisuallyHidden } from '@mantine/core';
import { DataTable, type DataTableColumn } from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusinessOutline, IoKeypadOutline, IoScaleOutline } from 'react-icons/io5';

import type { Schemas } from '../api/client';
import { Person } from '../common/Person';
import { useFormat } from '../common/useFormat';
import {
  isCorrectable,
  isCounted,
  listSelectedIds,
  selectEntries,
  type EntrySelection,
} from '../corrections/selection';
import { formatEntryAmount, formatEntryQuantity, getEntrySource } from './entry-format';
import { EntryBadges } from './EntryBadges';

type ReportEntry = Schemas['ReportEntry'];

const ICON_BY_SOURCE = {
  manual: IoKeypadOutline,
  scale: IoScaleOutline,
  office: IoBusinessOutline,
};

interface EntryTableProps {
  entries: ReportEntry[];
  selection: EntrySelection;
  onSelectionChange: (selection: EntrySelection) => void;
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

function EntrySource({ entry }: { entry: ReportEntry }): ReactNode {
  const { t } = useTranslation('reports');
  const source = getEntrySource(entry);
  const Icon = ICON_BY_SOURCE[source];
  return (
    <Group gap={8} c="dimmed" wrap="nowrap">
      <Icon aria-hidden />
      {t(`sources.${source}`)}
    </Group>
  );
}

function EntryStatus({ entry }: { entry: ReportEntry }): ReactNode {
  const { correctedBy, correctionReason, isExcluded, isOfficeEntry } = entry;
  return (
    <Box maw={{ base: 160, xl: 280 }}>
      <EntryBadges entry={entry} />
      {(isExcluded || isOfficeEntry) && (
        <Text size="xs" c="dimmed" lineClamp={isExcluded ? 1 : 2}>
          {correctedBy}: {correctionReason}
        </Text>
      )}
    </Box>
  );
}

function getFigureStyle(entry: ReportEntry, fontWeight?: number) {
  if (isCounted(entry)) return { fontWeight };
  return { color: 'var(--color-text-muted)', textDecoration: 'line-through' };
}

export function EntryTable(props: EntryTableProps): ReactNode {
  const { entries, selection, onSelectionChange, onOpenEntry } = props;
  const selectedIds = new Set(listSelectedIds(selection));
  const { t } = useTranslation(['reports', 'common', 'corrections']);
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
      render: (entry) => <EntrySource entry={entry} />,
    },
    {
      accessor: 'status',
      title: <VisuallyHidden>{t('columns.status')}</VisuallyHidden>,
      render: (entry) => <EntryStatus entry={entry} />,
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
      // The default of 100% pushes the list's footer out of a stretched card.
      height="auto"
      highlightOnHover
      selectionTrigger="cell"
      isRecordSelectable={isCorrectable}
      selectedRecords={entries.filter(({ id }) => selectedIds.has(id))}
      onSelectedRecordsChange={(chosen) =>
        onSelectionChange(selectEntries(chosen, entries, selection))
      }
      allRecordsSelectionCheckboxProps={{ 'aria-label': t('corrections:selection.page') }}
      getRecordSelectionCheckboxProps={(entry) => ({
        'aria-label': t('corrections:selection.entry', {
          worker: entry.workerName,
          quantity: formatEntryQuantity(format, entry),
        }),
      })}
      verticalSpacing={8}
      onRowClick={({ record }) => onOpenEntry(record.id)}
    />
  );
}
