import { sumDecimals } from '../decimals';
import type { Unit, YieldEntry } from '../records';

export interface DayEntry extends Pick<
  YieldEntry,
  'id' | 'quantity' | 'amount' | 'currency' | 'capturedAt'
> {
  taskName: string;
  unit: Pick<Unit, 'id' | 'name' | 'decimals'>;
}

export interface DaySummary {
  quantities: { unit: DayEntry['unit']; quantity: string }[];
  amounts: { currency: string; amount: string }[];
  unpricedCount: number;
}

/** Totals `entries` per unit and per currency. */
export function summarizeDay(entries: DayEntry[]): DaySummary {
  const units = new Map(entries.map(({ unit }) => [unit.id, unit]));
  const currencies = new Set(entries.flatMap(({ currency }) => currency ?? []));
  return {
    quantities: [...units.values()].map((unit) => ({
      unit,
      quantity: sumDecimals(
        entries.filter((entry) => entry.unit.id === unit.id).map(({ quantity }) => quantity),
      ),
    })),
    amounts: [...currencies].map((currency) => ({
      currency,
      amount: sumDecimals(
        entries
          .filter((entry) => entry.currency === currency)
          .flatMap(({ amount }) => amount ?? []),
      ),
    })),
    unpricedCount: entries.filter(({ amount }) => amount === null).length,
  };
}
