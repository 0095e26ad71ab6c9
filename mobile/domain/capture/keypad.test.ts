import { applyKey } from './keypad';

test.each([
  ['appends a digit', '1', '2', 0, '12'],
  ['replaces a leading zero', '0', '7', 0, '7'],
  ['puts a zero before a leading separator', '', '.', 2, '0.'],
  ['ignores the separator for a unit without decimals', '3', '.', 0, '3'],
  ['ignores a second separator', '3.', '.', 2, '3.'],
  ["ignores a digit beyond the unit's decimals", '3.25', '9', 2, '3.25'],
  ['ignores a sixth integer digit', '10000', '0', 0, '10000'],
  ['removes the last character on backspace', '3.2', 'backspace', 2, '3.'],
])('%s', (_, text, key, decimals, expectedText) => {
  expect(applyKey(text, key, decimals)).toBe(expectedText);
});
