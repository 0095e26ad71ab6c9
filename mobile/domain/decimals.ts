import Big from 'big.js';

export const QUANTITY_DECIMALS = 3;
export const PRICE_DECIMALS = 4;
export const AMOUNT_DECIMALS = 2;

/** Rounds half up and returns exactly `decimals` decimal places. */
export function roundDecimal(value: Big.BigSource, decimals: number): string {
  return new Big(value).toFixed(decimals, Big.roundHalfUp);
}

export function sumDecimals(values: string[]): string {
  return values.reduce((sum, value) => sum.plus(value), new Big(0)).toFixed();
}

/** Returns `value` × 10^`decimals`, rounded half up: the form in which SQLite stores decimals. */
export function toScaledInteger(value: string, decimals: number): number {
  return Number(roundDecimal(new Big(value).times(10 ** decimals), 0));
}

export function fromScaledInteger(scaledValue: number, decimals: number): string {
  return new Big(`${scaledValue}e-${decimals}`).toFixed(decimals);
}
