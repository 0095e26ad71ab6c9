import type { UseFormReturnType } from '@mantine/form';
import i18next from 'i18next';

import { ApiError } from '../../api/errors';

/** The validation error types that a form produces by sending an input empty. */
const MISSING_REASONS = [
  'string_too_short',
  'uuid_type',
  'decimal_type',
  'int_parsing',
  'date_type',
  'date_from_datetime_parsing',
];

function translateReason(reason: string, value: unknown): string {
  const key = !value && MISSING_REASONS.includes(reason) ? 'missing' : reason;
  return i18next.t([`fieldErrors.${key}`, 'fieldErrors.invalid'], {
    ns: 'records',
    defaultValue: key,
  });
}

/** Shows each field that the server refused at its input, and focuses the first. */
export function showFieldErrors<Values extends Record<string, unknown>>(
  form: UseFormReturnType<Values>,
  error: unknown,
): void {
  const reasons = Object.entries((error instanceof ApiError && error.fields) || {});
  const values = form.getValues();
  form.setErrors(
    Object.fromEntries(
      reasons.map(([name, reason]) => [name, translateReason(reason, values[name])]),
    ),
  );
  if (reasons[0]) form.getInputNode(reasons[0][0])?.focus();
}
