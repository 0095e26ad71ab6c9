import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import type { YieldReport } from './useYieldReport';

type Figures = Pick<Schemas['ReportGroup'], 'entryCount' | 'amounts' | 'quantities'>;

/** One column of figures that may be added up: the entry count, one unit or one currency. */
export interface Measure {
  id: string;
  label: string;
  /** Returns a decimal string, or undefined when `figures` has nothing in this unit or currency. */
  getValue: (figures: Figures) => string | undefined;
  formatValue: (value: string) => string;
}

interface Measures {
  amounts: Measure[];
  quantities: Measure[];
  entryCount: Measure;
}

export function useMeasures({ totals, units }: YieldReport): Measures {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { company } = useAccount();
  const currencies =
    totals.amounts.length > 0 ? totals.amounts.map(({ currency }) => currency) : [company.currency];

  return {
    amounts: currencies.map((currency) => ({
      id: currency,
      label: currencies.length > 1 ? t('amountIn', { currency }) : t('amount'),
      getValue: ({ amounts }) => amounts.find((item) => item.currency === currency)?.amount,
      formatValue: (value) => format.money(value, currency),
    })),
    quantities: units.map((unit) => ({
      id: unit.id,
      label: t('yieldIn', { unit: unit.name }),
      getValue: ({ quantities }) => quantities.find((item) => item.unitId === unit.id)?.quantity,
      formatValue: (value) => format.quantity(value, unit.decimals),
    })),
    entryCount: {
      id: 'entryCount',
      label: t('views.entries'),
      getValue: ({ entryCount }) => String(entryCount),
      formatValue: (value) => format.count(Number(value)),
    },
  };
}
