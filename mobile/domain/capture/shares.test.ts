import Big from 'big.js';
import fc from 'fast-check';

import { canSplitQuantity, splitQuantity } from './shares';

const splittableBins = fc
  .record({
    thousandths: fc.oneof(fc.integer({ min: 1, max: 100 }), fc.integer({ min: 1, max: 1e7 })),
    shareCount: fc.integer({ min: 1, max: 40 }),
  })
  .map(({ thousandths, shareCount }) => ({
    quantity: new Big(thousandths).div(1000).toFixed(),
    shareCount,
  }))
  .filter(({ quantity, shareCount }) => canSplitQuantity(quantity, shareCount));

function assertForAllBins(assertion) {
  fc.assert(
    fc.property(splittableBins, ({ quantity, shareCount }) => {
      assertion(splitQuantity(quantity, shareCount), quantity);
    }),
    { seed: 20270110, numRuns: 1000 },
  );
}

test('gives the remainder to the first shares', () => {
  expect(splitQuantity('2', 3)).toEqual(['0.667', '0.667', '0.666']);
});

test('shares always sum to the quantity', () => {
  assertForAllBins((shares, quantity) => {
    expect(shares.reduce((sum, share) => sum.plus(share), new Big(0)).toFixed()).toBe(quantity);
  });
});

test('no share is zero', () => {
  assertForAllBins((shares) => expect(shares).not.toContain('0'));
});

test('shares differ by at most 0.001', () => {
  assertForAllBins((shares) => {
    expect(new Big(shares[0]).minus(shares.at(-1)).lte('0.001')).toBe(true);
  });
});

test('a quantity below 0.001 per worker cannot be split', () => {
  expect(canSplitQuantity('0.002', 3)).toBe(false);
});
