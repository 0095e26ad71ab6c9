import type { DataTableColumn } from 'mantine-datatable';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../common/useFormat';
import type translations from '../i18n/translations/en/pay.json';

type Figure = keyof typeof translations.figures;

type CreateAmountColumn = <Name extends Figure>(
  name: Name,
  options?: { isTotal: boolean },
) => DataTableColumn<Record<Name | 'currency', string>>;

export function useAmountColumn(): CreateAmountColumn {
  const { t } = useTranslation('pay');
  const format = useFormat();
  return (name, options) => ({
    accessor: name,
    title: t(`figures.${name as Figure}`),
    textAlign: 'right',
    noWrap: true,
    cellsStyle: (row) => ({
      fontWeight: options?.isTotal ? 700 : undefined,
      color: Number(row[name]) < 0 ? 'var(--color-danger)' : undefined,
    }),
    render: (row) =>
      Number(row[name]) || options?.isTotal ? format.money(row[name], row.currency) : '–',
  });
}
