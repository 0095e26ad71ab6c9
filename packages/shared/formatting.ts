/** Display formatting. Decimals arrive as strings, and become numbers only to be displayed. */

export const languages = ['en', 'es', 'pt'] as const;
export type Language = (typeof languages)[number];

export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  pt: 'Português',
};

const MAXIMUM_QUANTITY_DECIMALS = 3;
const MAXIMUM_PRICE_DECIMALS = 4;

// Constructing an Intl.NumberFormat costs far more than using one, and lists format every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

function getNumberFormat(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, format);
  return format;
}

export function formatCount(count: number, locale: string): string {
  return getNumberFormat(locale, {}).format(count);
}

/** Shows at least the unit's `decimals`, and more when `quantity` has them, as a share can. */
export function formatQuantity(quantity: string, decimals: number, locale: string): string {
  return getNumberFormat(locale, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: MAXIMUM_QUANTITY_DECIMALS,
  }).format(Number(quantity));
}

/** Shows an amount or a price: 2 decimals in every currency, and up to 4 when `value` has them. */
export function formatMoney(
  value: string,
  currency: string,
  locale: string,
  currencyDisplay: 'narrowSymbol' | 'code' = 'narrowSymbol',
): string {
  return getNumberFormat(locale, {
    style: 'currency',
    currency,
    currencyDisplay,
    minimumFractionDigits: 2,
    maximumFractionDigits: MAXIMUM_PRICE_DECIMALS,
  }).format(Number(value));
}

export function getDecimalSeparator(locale: string): string {
  return formatQuantity('0', 1, locale).charAt(1);
}

/** Returns the first letters of the first two words of `name`. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstLetter = '']) => firstLetter.toUpperCase()).join('');
}

const AVATAR_TONES = ['info', 'warning', 'success'] as const;

/** Returns the same tone for a `name` on every screen of both apps. */
export function getAvatarTone(name: string): (typeof AVATAR_TONES)[number] {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}
