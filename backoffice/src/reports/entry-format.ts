import type { Schemas } from '../api/client';
import type { Format } from '../common/format';

type ReportEntry = Schemas['ReportEntry'];

/** Formats the entry's quantity, or another `quantity` in the entry's unit. */
export function formatEntryQuantity(
  format: Format,
  entry: ReportEntry,
  quantity = entry.quantity,
): string {
  return `${format.quantity(quantity, entry.unitDecimals)} ${entry.unitName}`;
}

export function getEntrySource({
  isOfficeEntry,
  source,
}: ReportEntry): ReportEntry['source'] | 'office' {
  return isOfficeEntry ? 'office' : source;
}

export function formatEntryAmount(
  format: Format,
  { payableAmount, currency }: ReportEntry,
): string {
  return payableAmount && currency ? format.money(payableAmount, currency) : '–';
}
