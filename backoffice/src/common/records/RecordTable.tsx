import { VisuallyHidden } from '@mantine/core';
import type { DataTableColumn, DataTableSelectionProps } from 'mantine-datatable';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation, useNavigate, type To } from 'react-router';

import { PagedTable } from '../PagedTable';
import type { RecordList } from './record-api';
import classes from './RecordTable.module.css';
import { type ListState } from './useListState';

export interface RecordTableProps<Item> {
  list: ListState;
  /** The first column links to the record. A sortable column's accessor is the route's `sort`. */
  columns: [DataTableColumn<Item>, ...DataTableColumn<Item>[]];
  /** A row opens `${pagePath}/${id}`. Without it, rows are not links. */
  pagePath?: string;
  renderActions?: (record: Item) => ReactNode;
  selection?: DataTableSelectionProps<Item>;
}

interface TableData<Item> {
  data: RecordList<Item>;
  isOutdated: boolean;
}

export function RecordTable<Item extends { id: string }>(
  props: RecordTableProps<Item> & TableData<Item>,
): ReactNode {
  const { list, columns, pagePath, renderActions, selection, data, isOutdated } = props;
  const { t } = useTranslation('records');
  const navigate = useNavigate();
  const { search } = useLocation();
  const [firstColumn, ...otherColumns] = columns;

  const getLocation = (record: Item): To => ({ pathname: `${pagePath}/${record.id}`, search });

  const linkColumn: DataTableColumn<Item> = {
    ...firstColumn,
    render: (record, index) => (
      <Link to={getLocation(record)} className={classes.link} preventScrollReset>
        {firstColumn.render?.(record, index) ?? String(record[firstColumn.accessor as keyof Item])}
      </Link>
    ),
  };
  const actionsColumn: DataTableColumn<Item> = {
    accessor: 'actions',
    title: <VisuallyHidden>{t('list.actions')}</VisuallyHidden>,
    width: '0%',
    hidden: !renderActions,
    render: renderActions,
  };

  function openRecord({ event, record }: { event: MouseEvent; record: Item }): void {
    // React bubbles the events of a row's menus and dialogs, which are outside it in the DOM.
    const target = event.target as HTMLElement;
    if (!event.currentTarget.contains(target) || target.closest('a, button')) return;
    void navigate(getLocation(record), { preventScrollReset: true });
  }

  return (
    <div className={classes.table} data-outdated={isOutdated || undefined}>
      <PagedTable
        selection={selection}
        records={data.items}
        columns={[pagePath ? linkColumn : firstColumn, ...otherColumns, actionsColumn]}
        onRowClick={pagePath ? openRecord : undefined}
        sortStatus={list.sortStatus}
        onSortStatusChange={({ columnAccessor, direction }) =>
          list.update({ sort: String(columnAccessor), direction })
        }
        page={list.page}
        onPageChange={(page) => list.update({ page: String(page) })}
        totalRecords={data.totalCount}
      />
    </div>
  );
}
