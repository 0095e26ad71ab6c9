import Big from 'big.js';

import { roundDecimal } from '../decimals';
import type { MassUnit } from '../records';

export const massUnits: MassUnit[] = ['kg', 'g', 'lb', 'oz'];

export interface Mass {
  /** A decimal string. */
  value: string;
  unit: MassUnit;
}

// Exact by definition of the international pound.
const GRAMS_PER_UNIT: Record<MassUnit, string> = {
  kg: '1000',
  g: '1',
  lb: '453.59237',
  oz: '28.349523125',
};

export function convertToGrams({ value, unit }: Mass): Big {
  return new Big(value).times(GRAMS_PER_UNIT[unit]);
}

/** Returns `grams` in `unit`, rounded half up to `decimals`. */
export function convertFromGrams(grams: Big, unit: MassUnit, decimals: number): string {
  return roundDecimal(grams.div(GRAMS_PER_UNIT[unit]), decimals);
}

export function countDecimals(value: string): number {
  return value.split('.')[1]?.length ?? 0;
}
