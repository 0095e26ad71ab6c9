import Big from 'big.js';

const SHARE_INCREMENT = new Big('0.001');

/** Whether `quantity` gives each of `shareCount` workers a share above zero. */
export function canSplitQuantity(quantity: string, shareCount: number): boolean {
  return SHARE_INCREMENT.times(shareCount).lte(quantity);
}

/**
 * Splits `quantity`, which has at most 3 decimals, into `shareCount` shares that sum to it exactly.
 * The first shares each take 0.001 of the remainder.
 */
export function splitQuantity(quantity: string, shareCount: number): string[] {
  const incrementCount = new Big(quantity).div(SHARE_INCREMENT).toNumber();
  const baseCount = Math.floor(incrementCount / shareCount);
  const remainder = incrementCount % shareCount;
  return Array.from({ length: shareCount }, (_, index) =>
    SHARE_INCREMENT.times(index < remainder ? baseCount + 1 : baseCount).toFixed(),
  );
}
