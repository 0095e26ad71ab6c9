/** Decimals stay text from the keyboard to the server, so that no digit passes through a float. */

/** Returns typed text in the API's notation, or null when it is empty. The server validates it. */
export function parseDecimalText(typedText: string): string | null {
  return typedText.replaceAll(',', '.').trim() || null;
}

/** Removes the zeros that the server pads a decimal with: '1.2000' becomes '1.2'. */
export function trimDecimal(value: string | null | undefined): string | null {
  return value?.replace(/(\.\d*?)0+$/, '$1').replace(/\.$/, '') ?? null;
}
