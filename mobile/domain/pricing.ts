import Big from 'big.js';

import { AMOUNT_DECIMALS, roundDecimal } from './decimals';
import type { Rate, YieldEntry } from './records';

export interface RateCriteria {
  taskId: string;
  contractorId: string | null;
  fieldId: string;
  date: string;
}

export type EntryPrice = Pick<YieldEntry, 'rateId' | 'amount' | 'currency'>;

function isApplicable(rate: Rate, { taskId, contractorId, fieldId, date }: RateCriteria): boolean {
  return (
    rate.active &&
    rate.taskId === taskId &&
    (rate.contractorId === null || rate.contractorId === contractorId) &&
    (rate.fieldId === null || rate.fieldId === fieldId) &&
    rate.validFrom <= date &&
    (rate.validTo === null || date <= rate.validTo)
  );
}

/** A contractor outranks a field, and both together outrank either. */
function getSpecificity(rate: Rate): number {
  return (rate.contractorId === null ? 0 : 2) + (rate.fieldId === null ? 0 : 1);
}

/** Returns the most specific of the `rates` that apply, or null. */
export function selectRate(rates: Rate[], criteria: RateCriteria): Rate | null {
  const applicableRates = rates.filter((rate) => isApplicable(rate, criteria));
  return applicableRates.sort((a, b) => getSpecificity(b) - getSpecificity(a))[0] ?? null;
}

export function calculateAmount(quantity: string, pricePerUnit: string): string {
  return roundDecimal(new Big(quantity).times(pricePerUnit), AMOUNT_DECIMALS);
}

export function priceQuantity(quantity: string, rate: Rate | null): EntryPrice {
  if (rate === null) return { rateId: null, amount: null, currency: null };
  const amount = calculateAmount(quantity, rate.pricePerUnit);
  return { rateId: rate.id, amount, currency: rate.currency };
}
