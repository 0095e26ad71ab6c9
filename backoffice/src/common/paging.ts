import { useState } from 'react';

export const PAGE_SIZE = 25;

interface Paging<Row> {
  records: Row[];
  totalRecords: number;
  page: number;
  onPageChange: (page: number) => void;
}

/** Returns the props with which a PagedTable pages through `rows` that are all loaded. */
export function usePaging<Row>(rows: Row[]): Paging<Row> {
  const [requestedPage, onPageChange] = useState(1);
  const page = Math.min(requestedPage, Math.ceil(rows.length / PAGE_SIZE));
  const records = rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE);
  return { records, totalRecords: rows.length, page, onPageChange };
}
