import { parseQuantity } from './quantity';

test.each([
  ['1.005', 2, '1.01'],
  ['2.5', 0, '3'],
  ['3,6', 1, '3.6'],
  ['.5', 1, '0.5'],
  ['12.', 0, '12'],
  [' 7 ', 0, '7'],
  ['10000.004', 2, '10000.00'],
])('"%s" with %i decimals is %s', (text, decimals, quantity) => {
  expect(parseQuantity(text, decimals)).toEqual({ quantity });
});

test.each(['0', '0.004', '-1'])('%s is too small after rounding', (text) => {
  expect(parseQuantity(text, 2)).toEqual({ error: 'quantity_too_small' });
});

test('10000.005 is too large after rounding', () => {
  expect(parseQuantity('10000.005', 2)).toEqual({ error: 'quantity_too_large' });
});

test.each(['', '.', 'NaN', '1e3', '1,000.5', '1 2'])('"%s" is not a quantity', (text) => {
  expect(parseQuantity(text, 2)).toEqual({ error: 'quantity_invalid' });
});
