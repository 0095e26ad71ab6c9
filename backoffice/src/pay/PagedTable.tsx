import { DataTable, type DataTableColumn } from 'mantine-datatable';
import { useState, type ReactNode } from 'react';

import classes from '../common/records/RecordTable.module.css';
import { PAGE_SIZE } from '../common/records/useListState';
import { useTableLabels } from '../common/useTableLabels';

interface PagedTableProps<Row> {
  rows: Row[];
  columns: DataTableColumn<Row>[];
  getKey: (row: Row) => string;
}

/** Pages through rows that are all loaded. */
export function PagedTable<Row>({ rows, columns, getKey }: PagedTableProps<Row>): ReactNode {
  const tableLabels = useTableLabels();
  const [requestedPage, setPage] = useState(1);
  const page = Math.min(requestedPage, Math.ceil(rows.length / PAGE_SIZE));
  return (
    <div className={classes.table} data-single-page={rows.length <= PAGE_SIZE || undefined}>
      <DataTable
        {...tableLabels}
        columns={columns}
        records={rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        idAccessor={getKey}
        highlightOnHover
        verticalSpacing={8}
        page={page}
        onPageChange={setPage}
        recordsPerPage={PAGE_SIZE}
        totalRecords={rows.length}
      />
    </div>
  );
}
