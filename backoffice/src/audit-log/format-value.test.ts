import '../i18n/i18n';

import { expect, test } from 'vitest';

import { createFormat } from '../common/format';
import { formatAuditValue } from './format-value';

const format = createFormat('en-GB', 'UTC', 'USD');

test.each([
  ['worker', 'contractor', null, 'Own workers'],
  ['rate', 'contractor', null, 'All'],
  ['rate', 'validTo', null, 'No end'],
  ['rate', 'validFrom', '2027-01-10', '10 Jan 2027'],
  ['rate', 'pricePerUnit', '1.2345', '1.2345'],
  ['rate', 'pricePerUnit', '1.8000', '1.80'],
  ['task', 'captureMode', 'weigh', 'Weigh'],
  ['supervisor', 'canLinkTags', false, 'No'],
  ['worker', 'employeeCode', '00120', '00120'],
])('a %s whose %s is %s shows "%s"', (recordType, field, value, expected) => {
  expect(formatAuditValue(recordType, field, value, format)).toBe(expected);
});
