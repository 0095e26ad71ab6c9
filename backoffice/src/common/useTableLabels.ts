import type { DataTablePaginationProps, DataTableSortProps } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';

type TableLabels = Pick<DataTableSortProps, 'sortLabels'> &
  Pick<DataTablePaginationProps, 'paginationText' | 'getPaginationControlProps'>;

/** Returns the props that translate a sorted and paged DataTable. */
export function useTableLabels(): TableLabels {
  const { t } = useTranslation();
  return {
    sortLabels: t('table.sort', { returnObjects: true }),
    paginationText: (range) => t('table.range', range),
    getPaginationControlProps: (control) => ({ 'aria-label': t(`table.pages.${control}`) }),
  };
}
