const HOUR_MS = 3_600_000;
const MINIMUM_HOUR_COUNT = 8;

/**
 * Returns the start of every hour from the first of the ascending `timestamps` to the last.
 * Later hours are added to a short series, so that the day's first column is not drawn alone.
 */
export function listHours(timestamps: string[]): string[] {
  const [first] = timestamps;
  if (first === undefined) return [];
  const start = Date.parse(first);
  const hourCount = (Date.parse(timestamps.at(-1) ?? first) - start) / HOUR_MS + 1;
  return Array.from({ length: Math.max(hourCount, MINIMUM_HOUR_COUNT) }, (_, index) =>
    new Date(start + index * HOUR_MS).toISOString(),
  );
}
