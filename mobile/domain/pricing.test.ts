import vectors from '../../packages/shared/rate-selection-vectors.json';
import { calculateAmount, selectRate } from './pricing';

test.each(vectors.selection)('rate selection: $name', ({ rates, work, expectedRateId }) => {
  expect(selectRate(rates, work)?.id ?? null).toBe(expectedRateId);
});

test.each(vectors.amounts)(
  '$quantity × $pricePerUnit is $expectedAmount',
  ({ quantity, pricePerUnit, expectedAmount }) => {
    expect(calculateAmount(quantity, pricePerUnit)).toBe(expectedAmount);
  },
);
