export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | '.' | 'backspace';

const MAXIMUM_INTEGER_DIGITS = 5;

/** Returns `text` after `key` is pressed, or unchanged when the key would exceed a digit limit. */
export function applyKey(text: string, key: KeypadKey, decimals: number): string {
  if (key === 'backspace') return text.slice(0, -1);

  const [integerDigits = '', fractionDigits] = text.split('.');
  if (fractionDigits !== undefined) {
    return key !== '.' && fractionDigits.length < decimals ? text + key : text;
  }
  if (key === '.') return decimals > 0 ? `${integerDigits || '0'}.` : text;
  if (text === '0') return key;
  return text.length < MAXIMUM_INTEGER_DIGITS ? text + key : text;
}
