import { Badge, Group, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { formatAuditValue, type AuditValue } from './format-value';

export type AuditRecord = Schemas['AuditRecord'];

/** The name of a new record already stands beside its changes. */
const FIELDS_HIDDEN_ON_CREATION = [
  'name',
  'fullName',
  'task',
  'active',
  'password',
  'qrCode',
  'worker',
  'kind',
  'createdBy',
];
const FIELDS_WITHOUT_PREVIOUS_VALUE = ['signedOutDevice', 'contractorValidFrom', 'mappedFrom'];

interface ChangeProps extends Record<'before' | 'after', AuditValue> {
  record: AuditRecord;
  field: string;
}

function Change({ record, field, before, after }: ChangeProps): ReactNode {
  const { t } = useTranslation('auditLog');
  const format = useFormat();
  const formatValue = (value: AuditValue): string =>
    formatAuditValue(record.recordType, field, value, format);

  if (field === 'active')
    return (
      <Badge color={after ? 'success' : 'warning'}>
        {t(after ? 'reactivated' : 'deactivated')}
      </Badge>
    );

  const isSecret = before === null && after === null;
  const showsPreviousValue =
    record.action === 'updated' && !isSecret && !FIELDS_WITHOUT_PREVIOUS_VALUE.includes(field);
  return (
    <Text size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
      {t(`fields.${field}`, { defaultValue: field })}{' '}
      {showsPreviousValue && (
        <>
          <del>{formatValue(before)}</del> <span aria-hidden>→</span>
          <VisuallyHidden>{t('changedTo')}</VisuallyHidden>{' '}
        </>
      )}
      <Text span inherit fw={600} c="var(--color-text)">
        {isSecret ? t('changed') : formatValue(after)}
      </Text>
    </Text>
  );
}

export function ChangeList({ record }: { record: AuditRecord }): ReactNode {
  const { t } = useTranslation('auditLog');
  const isCreation = record.action === 'created';
  // The database returns changes in no useful order, so they follow that of their labels.
  const fieldOrder = Object.keys(t('fields', { returnObjects: true }));
  const changes = Object.entries(record.changes)
    .filter(
      ([field, { after }]) =>
        !isCreation || (after !== false && !FIELDS_HIDDEN_ON_CREATION.includes(field)),
    )
    .sort(([first], [second]) => fieldOrder.indexOf(first) - fieldOrder.indexOf(second));
  return (
    <Group gap="2px 14px">
      {isCreation && <Badge color="success">{t('created')}</Badge>}
      {changes.map(([field, change]) => (
        <Change key={field} record={record} field={field} {...change} />
      ))}
    </Group>
  );
}
