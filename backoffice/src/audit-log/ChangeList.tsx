import { Badge, Group, Text, VisuallyHidden } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { formatAuditValue, type AuditValue } from './format-value';

export type AuditRecord = Schemas['AuditRecord'];
type ChangedRecord = Pick<AuditRecord, 'recordType' | 'action' | 'changes'>;

/** Secrets, and what already stands beside a new record's changes: its name and its author. */
const FIELDS_HIDDEN_ON_CREATION = [
  'name',
  'fullName',
  'task',
  'password',
  'qrCode',
  'worker',
  'kind',
  'createdBy',
];
const FIELDS_WITHOUT_PREVIOUS_VALUE = [
  'signedOutDevice',
  'contractorValidFrom',
  'mappedFrom',
  'dismissedRecord',
  'importFile',
];

/** A new record is active, and has its other switches off, unless the list says otherwise. */
function isShownOnCreation(field: string, value: AuditValue): boolean {
  const defaultValue = field === 'active';
  return value !== defaultValue && !FIELDS_HIDDEN_ON_CREATION.includes(field);
}

interface ChangeProps extends Record<'before' | 'after', AuditValue> {
  record: ChangedRecord;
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

interface ChangeListProps {
  record: ChangedRecord;
  hasCreationBadge?: boolean;
}

export function ChangeList({ record, hasCreationBadge = true }: ChangeListProps): ReactNode {
  const { t } = useTranslation('auditLog');
  const isCreation = record.action === 'created' && record.recordType !== 'correction';
  // The database returns changes in no useful order, so they follow that of their labels.
  const fieldOrder = Object.keys(t('fields', { returnObjects: true }));
  const changes = Object.entries(record.changes)
    .filter(([field, { after }]) => !isCreation || isShownOnCreation(field, after))
    .sort(([first], [second]) => fieldOrder.indexOf(first) - fieldOrder.indexOf(second));
  return (
    <Group gap="0 16px">
      {isCreation && hasCreationBadge && <Badge color="success">{t('created')}</Badge>}
      {changes.map(([field, change]) => (
        <Change key={field} record={record} field={field} {...change} />
      ))}
    </Group>
  );
}
