import { describe, expect, test } from 'vitest';

import { parseDecimalText, trimDecimal } from './decimal-text';

describe('parseDecimalText', () => {
  test.each(['1,25', '1.25', ' 1,25 '])('reads %j as 1.25', (typedText) => {
    expect(parseDecimalText(typedText, '.')).toBe('1.25');
  });

  test('keeps every digit', () => {
    expect(parseDecimalText('12345678901234,5678', '.')).toBe('12345678901234.5678');
  });

  test('does not guess which separator groups thousands', () => {
    expect(parseDecimalText('1,234.50', '.')).toBe('1.234.50');
  });

  test.each([
    ['1.500', ','],
    ['1,500', '.'],
  ])('does not read %s as 1.5 where the decimal separator is "%s"', (typedText, separator) => {
    expect(Number(parseDecimalText(typedText, separator))).toBeNaN();
  });

  test.each([
    ['1,500', ',', '1.500'],
    ['0.500', ',', '0.500'],
  ])('reads %s as a decimal where the separator is "%s"', (typedText, separator, expected) => {
    expect(parseDecimalText(typedText, separator)).toBe(expected);
  });

  test('reads empty text as null', () => {
    expect(parseDecimalText(' ', '.')).toBeNull();
  });
});

describe('trimDecimal', () => {
  test.each([
    ['1.2000', '1.2'],
    ['100.000', '100'],
    ['100', '100'],
    ['0.050', '0.05'],
  ])('turns %s into %s', (value, expected) => {
    expect(trimDecimal(value)).toBe(expected);
  });
});
