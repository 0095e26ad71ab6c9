/** Decimals stay text from the keyboard to the server, so that no digit passes through a float. */

const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/**
 * Returns typed text in the API's notation, or null when it is empty. The server validates it.
 *
 * Where `separator` is a comma, 1.500 may mean 1500 or 1.5. It gets a comma, which the API refuses.
 */
export function parseDecimalText(typedText: string, separator: string): string | null {
  const text = typedText.trim();
  if (THOUSANDS_PATTERN.test(text) && !text.includes(separator)) return text.replace('.', ',');
  return text.replaceAll(',', '.') || null;
}

/** Removes the zeros that the server pads a decimal with: '1.2000' becomes '1.2'. */
export function trimDecimal(value: string | null | undefined): string | null {
  return value?.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '') ?? null;
}
