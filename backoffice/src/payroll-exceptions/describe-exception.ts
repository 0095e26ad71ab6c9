import type { TFunction } from 'i18next';

import type { Format } from '../common/format';
import type { PayrollException } from './kinds';

const SECONDS_BY_UNIT = { day: 86_400, hour: 3_600, minute: 60 };

/** Uses the largest unit of which there are at least two. */
function formatDuration(seconds: number, locale: string): string {
  const [unit, size] = Object.entries(SECONDS_BY_UNIT).find(
    ([, unitSeconds]) => seconds >= 2 * unitSeconds,
  ) ?? ['second', 1];
  return (seconds / size).toLocaleString(locale, {
    maximumFractionDigits: 1,
    style: 'unit',
    unit,
    unitDisplay: 'long',
  });
}

function getVariant(exception: PayrollException): string | undefined {
  const { kind, isVoided, lacksClockIn, entryCount, seconds } = exception;
  if (lacksClockIn) return 'noClockIn';
  if (isVoided) return 'voided';
  if (kind === 'unsyncedDevice' && entryCount) return 'pending';
  if (kind === 'wrongClock' && Number(seconds) < 0) return 'behind';
  return undefined;
}

/** Returns one sentence with the exception's figures. */
export function describeException(
  exception: PayrollException,
  t: TFunction<['payrollExceptions', 'reports']>,
  format: Format,
): string {
  const { kind, unitDecimals, unitName, occurredAt, seconds, entryCount } = exception;
  const formatQuantity = (quantity: string | null) =>
    quantity ? `${format.quantity(quantity, unitDecimals ?? 0)}\u00a0${unitName}` : '';
  return t(`kinds.${kind}.row`, {
    context: getVariant(exception),
    quantity: formatQuantity(exception.quantity),
    otherQuantity: formatQuantity(exception.otherQuantity),
    entries: t('reports:entryCount', { count: entryCount ?? 0 }),
    holder: exception.otherWorkerName ?? '',
    time: occurredAt ? format.time(occurredAt) : '',
    dateTime: occurredAt ? format.dateTime(occurredAt) : '',
    date: exception.date ? format.date(exception.date) : '',
    duration: formatDuration(Math.abs(seconds ?? 0), format.locale),
  });
}
