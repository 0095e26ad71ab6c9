import { SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchClient, type Schemas } from '../api/client';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import { DateField } from '../common/records/DateField';
import { DecimalInput } from '../common/records/DecimalInput';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { useFormat } from '../common/useFormat';
import { WorkerSelect } from '../workers/WorkerSelect';
import type { CorrectionDialogProps } from './ReasonDialog';
import { ReasonInput } from './ReasonInput';
import { useCorrectionForm } from './useCorrectionForm';
import { WORK_KINDS } from './work-kinds';

const NO_CHANGES: Schemas['EntryChanges'] = {
  workerId: null,
  date: null,
  taskId: null,
  fieldId: null,
  costCenterId: null,
  quantity: null,
};

export function ReplacementDialog(props: CorrectionDialogProps): ReactNode {
  const { entryIds, onSaved, onCancel } = props;
  const { t } = useTranslation(['corrections', 'reports']);
  const today = useFormat().getToday();
  const count = entryIds.length;
  const { form, submit, ...status } = useCorrectionForm({
    initialValues: { changes: NO_CHANGES, reason: '' },
    send: (values) =>
      fetchClient.POST('/admin/corrections/replacements', { body: { ...values, entryIds } }),
    successMessage: t('replace.done', { count }),
    onSaved,
  });
  const getChangeProps = (name: keyof typeof NO_CHANGES) => ({
    placeholder: t('replace.unchanged'),
    ...form.getInputProps(`changes.${name}`),
  });

  return (
    <ConfirmDialog
      title={t('replace.title', { count })}
      confirmLabel={t('replace.confirm')}
      isDisabled={!Object.values(form.values.changes).some(Boolean)}
      onConfirm={submit}
      onCancel={onCancel}
      {...status}
    >
      <Text size="sm">{t('replace.description')}</Text>
      <WorkerSelect label={t('reports:columns.worker')} clearable {...getChangeProps('workerId')} />
      <SimpleGrid cols={2}>
        <DateField
          label={t('reports:columns.day')}
          maxDate={today}
          clearable
          {...getChangeProps('date')}
        />
        {WORK_KINDS.map((kind) => (
          <NamedRecordSelect key={kind} kind={kind} clearable {...getChangeProps(`${kind}Id`)} />
        ))}
      </SimpleGrid>
      <DecimalInput label={t('replace.quantity', { count })} {...getChangeProps('quantity')} />
      <ReasonInput {...form.getInputProps('reason')} />
    </ConfirmDialog>
  );
}
