import { Anchor, Badge, Group, Text } from '@mantine/core';
import type { DataTableColumn, DataTableSortStatus } from 'mantine-datatable';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';

import type { Schemas } from '../api/client';
import { PagedTable } from '../common/PagedTable';
import { usePaging } from '../common/paging';
import { Person } from '../common/Person';
import { useFormat } from '../common/useFormat';
import { getGroupFilters, getReportPath, type Grouping, type ReportFilters } from './filters';
import { useMeasures, type Measure } from './useMeasures';
import type { YieldReport } from './useYieldReport';

type ReportGroup = Schemas['ReportGroup'];

interface GroupTableProps {
  report: YieldReport;
  grouping: Grouping;
  filters: ReportFilters;
}

const DAY_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;

function createMeasureColumn(measure: Measure, fontWeight?: number): DataTableColumn<ReportGroup> {
  return {
    accessor: measure.id,
    title: measure.label,
    textAlign: 'right',
    sortable: true,
    noWrap: true,
    cellsStyle: () => ({ fontWeight }),
    render(group) {
      const value = measure.getValue(group);
      return value === undefined ? '–' : measure.formatValue(value);
    },
  };
}

/** `groups` arrives in ascending order of name, or of date. */
function sortGroups(groups: ReportGroup[], measure?: Measure): ReportGroup[] {
  if (!measure) return groups;
  const getNumber = (group: ReportGroup) => Number(measure.getValue(group) ?? 0);
  return groups.toSorted((first, second) => getNumber(first) - getNumber(second));
}

function GroupName(props: { group: ReportGroup; grouping: Grouping; path: string }): ReactNode {
  const { group, grouping, path } = props;
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const name = group.name ?? t('common:ownWorkers');
  return (
    <Group gap="xs" wrap="nowrap" mih={28}>
      <Anchor component={Link} to={path} c="inherit" onClick={(event) => event.stopPropagation()}>
        {grouping === 'worker' && <Person name={name} />}
        {grouping === 'day' && format.date(name, DAY_OPTIONS)}
        {grouping !== 'worker' && grouping !== 'day' && name}
      </Anchor>
      {group.unpricedEntryCount > 0 && (
        <Badge color="info" flex="none">
          {t('unpriced.badge', { count: group.unpricedEntryCount })}
        </Badge>
      )}
    </Group>
  );
}

export function GroupTable({ report, grouping, filters }: GroupTableProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const navigate = useNavigate();
  const { amounts, quantities, entryCount } = useMeasures(report);
  const [sort, setSort] = useState<DataTableSortStatus<ReportGroup>>({
    columnAccessor: grouping === 'day' ? 'name' : (amounts[0] ?? entryCount).id,
    direction: 'desc',
  });

  const measure = [entryCount, ...quantities, ...amounts].find(
    ({ id }) => id === sort.columnAccessor,
  );
  const ascendingGroups = sortGroups(report.groups, measure);
  const groups = sort.direction === 'asc' ? ascendingGroups : ascendingGroups.toReversed();
  const paging = usePaging(groups);
  const getEntriesPath = ({ key }: ReportGroup) =>
    getReportPath({ ...filters, ...getGroupFilters(grouping, key), view: 'entries' });

  const columns: DataTableColumn<ReportGroup>[] = [
    {
      accessor: 'name',
      title: t(`columns.${grouping}`),
      sortable: true,
      render: (group) => (
        <GroupName group={group} grouping={grouping} path={getEntriesPath(group)} />
      ),
    },
    {
      accessor: 'contractorNames',
      title: t('columns.contractor'),
      hidden: grouping !== 'worker',
      render: ({ contractorNames }) => (
        <Text size="sm" c="dimmed">
          {contractorNames.map((name) => name ?? t('common:ownWorkers')).join(', ')}
        </Text>
      ),
    },
    ...[entryCount, ...quantities].map((item) => createMeasureColumn(item)),
    ...amounts.map((item) => createMeasureColumn(item, 700)),
  ];

  return (
    <PagedTable
      {...paging}
      columns={columns}
      idAccessor={({ key }) => String(key)}
      onRowClick={({ record }) => navigate(getEntriesPath(record))}
      sortStatus={sort}
      onSortStatusChange={(status) => {
        setSort(status);
        paging.onPageChange(1);
      }}
    />
  );
}
