import Big from 'big.js';

import { roundDecimal } from './decimals';
import { RuleError } from './errors';

export const MAXIMUM_QUANTITY = 10_000;

export type QuantityError = 'quantity_invalid' | 'quantity_too_small' | 'quantity_too_large';
export type ParsedQuantity = { quantity: string } | { error: QuantityError };

const DECIMAL_PATTERN = /^-?(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal point or comma, rounds to `decimals`, then checks the range. */
export function parseQuantity(text: string, decimals: number): ParsedQuantity {
  const decimalText = text.trim().replace(',', '.');
  if (!DECIMAL_PATTERN.test(decimalText)) return { error: 'quantity_invalid' };
  const quantity = roundDecimal(decimalText, decimals);
  if (new Big(quantity).lte(0)) return { error: 'quantity_too_small' };
  if (new Big(quantity).gt(MAXIMUM_QUANTITY)) return { error: 'quantity_too_large' };
  return { quantity };
}

/** Like `parseQuantity`, but throws a `RuleError`. */
export function requireQuantity(text: string, decimals: number): string {
  const result = parseQuantity(text, decimals);
  if ('quantity' in result) return result.quantity;
  throw new RuleError(
    result.error,
    `quantity "${text}" must be a decimal above 0 and at most ${MAXIMUM_QUANTITY}`,
  );
}
