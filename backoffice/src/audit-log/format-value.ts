import { languageNames } from '@yieldband/shared/formatting';
import i18next from 'i18next';

import type { Schemas } from '../api/client';
import type { Format } from '../common/format';

export type AuditValue = Schemas['ValueChange']['before'];

const DATE_FIELDS = ['validFrom', 'validTo', 'contractorValidFrom', 'workDate', 'date'];
const PRICE_FIELDS = ['pricePerUnit', 'hourlyMinimum', 'amount'];
const QUANTITY_FIELDS = [
  'percentage',
  'quantity',
  'fixedQuantity',
  'containerTare',
  'minimumQuantity',
  'maximumQuantity',
];

/** What null means for the fields where it is a choice and not a blank. */
function describeNull(recordType: string, field: string): string {
  if (recordType === 'worker' && field === 'contractor') return i18next.t('ownWorkers');
  if (field === 'contractor' || field === 'field') return i18next.t('filters.all');
  return i18next.t(field === 'validTo' ? 'noEnd' : 'empty', { ns: 'auditLog' });
}

/** Formats a logged value as the record's own page shows it. */
export function formatAuditValue(
  recordType: string,
  field: string,
  value: AuditValue,
  format: Format,
): string {
  if (value === null) return describeNull(recordType, field);
  if (typeof value === 'boolean') return i18next.t(value ? 'yes' : 'no', { ns: 'access' });
  if (typeof value === 'number') return format.count(value);
  if (DATE_FIELDS.includes(field)) return format.date(value);
  if (QUANTITY_FIELDS.includes(field)) return format.quantity(value, 0);
  if (PRICE_FIELDS.includes(field)) {
    const digits = { minimumFractionDigits: 2, maximumFractionDigits: 4 };
    return Number(value).toLocaleString(format.locale, digits);
  }
  if (field === 'language') return languageNames[value as keyof typeof languageNames];
  if (field === 'testBasis')
    return i18next.t(`wageRules.bases.${value}`, { ns: 'pay', defaultValue: value });
  if (field === 'captureMode')
    return i18next.t(`tasks.modes.${value}.label`, { ns: 'masterData', defaultValue: value });
  return value;
}
