import {
  DataTable,
  type DataTableColumn,
  type DataTableProps,
  type DataTableSelectionProps,
  type DataTableSortProps,
} from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import classes from './PagedTable.module.css';
import { PAGE_SIZE } from './paging';

type PagedTableProps<Row> = Pick<DataTableProps<Row>, 'idAccessor' | 'onRowClick'> &
  DataTableSortProps<Row> & {
    columns: DataTableColumn<Row>[];
    /** The rows of `page`. */
    records: Row[];
    totalRecords: number;
    page: number;
    onPageChange: (page: number) => void;
    selection?: DataTableSelectionProps<Row>;
  };

export function PagedTable<Row>({ selection, ...props }: PagedTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={classes.table} data-single-page={props.totalRecords <= PAGE_SIZE || undefined}>
      <DataTable
        {...props}
        {...selection}
        highlightOnHover
        verticalSpacing={8}
        recordsPerPage={PAGE_SIZE}
        paginationSize="md"
        sortLabels={t('table.sort', { returnObjects: true })}
        paginationText={(range) => t('table.range', range)}
        getPaginationControlProps={(control) => ({ 'aria-label': t(`table.pages.${control}`) })}
      />
    </div>
  );
}
