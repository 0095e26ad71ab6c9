import type { DataTableSortStatus } from 'mantine-datatable';

import { PAGE_SIZE } from '../paging';
import { useUrlParameters, type ParameterChanges } from '../useUrlParameters';
import type { ListQuery } from './record-api';

const ACTIVE_BY_STATUS: Record<string, boolean | undefined> = {
  active: true,
  inactive: false,
  all: undefined,
};

export interface ListState {
  /** The URL's parameters: `search`, `status`, `sort`, `direction`, `page` and the filters. */
  parameters: Record<string, string | undefined>;
  /** The same state as the list route takes it. */
  query: ListQuery;
  page: number;
  sortStatus: DataTableSortStatus;
  isFiltered: boolean;
  /** Changes parameters, and returns to the first page unless `changes` names another. */
  update: (changes: ParameterChanges, options?: { replace?: boolean }) => void;
  clearFilters: () => void;
}

/** Keeps a list's state in the URL. The parameters in `filterNames` go to the server unchanged. */
export function useListState(defaultSort: string, filterNames: string[] = []): ListState {
  const [parameters, updateParameters] = useUrlParameters();
  const { search, status = 'active', sort = defaultSort } = parameters;
  const direction = parameters.direction === 'desc' ? 'desc' : 'asc';
  const page = Math.max(Number.parseInt(parameters.page ?? '') || 1, 1);
  const allFilterNames = ['search', 'status', ...filterNames];

  const update: ListState['update'] = (changes, options) =>
    updateParameters({ page: null, ...changes }, options);

  return {
    parameters,
    query: {
      ...Object.fromEntries(filterNames.map((name) => [name, parameters[name]])),
      search,
      active: ACTIVE_BY_STATUS[status],
      sort,
      direction,
      limit: PAGE_SIZE,
      offset: (page - 1) * PAGE_SIZE,
    },
    page,
    sortStatus: { columnAccessor: sort, direction },
    isFiltered: allFilterNames.some((name) => parameters[name]),
    update,
    clearFilters: () => update(Object.fromEntries(allFilterNames.map((name) => [name, null]))),
  };
}
