import { Group, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchClient } from '../api/client';
import { DateField } from '../common/records/DateField';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import { useRepricingDialog } from '../rates/RepricingDialog';
import { OWN_WORKERS } from '../reports/filters';
import { useWorkerSave, type Worker } from './useWorkerSave';

/** A new worker joins the contractor that the list is filtered by. */
function useValueGetter() {
  const [{ contractorId = OWN_WORKERS }] = useUrlParameters();
  const defaultContractorId = contractorId === OWN_WORKERS ? null : contractorId;
  const today = useFormat().getToday();
  return (worker: Worker | undefined) => ({
    fullName: worker?.fullName ?? '',
    contractorId: worker ? worker.contractorId : defaultContractorId,
    contractorValidFrom: today,
    nationalId: worker?.nationalId ?? '',
    employeeCode: worker?.employeeCode ?? '',
    nfcUid: worker?.nfcUid ?? '',
  });
}

export function WorkerForm({
  path,
  record,
  onClose,
}: RecordFormProps<'/admin/workers'>): ReactNode {
  const { t } = useTranslation(['workers', 'records', 'common']);
  const [moveDialog, saveWorker] = useWorkerSave();
  const [repricingDialog, confirmRepricing] = useRepricingDialog();
  const editor = useRecordForm({
    path,
    record,
    getValues: useValueGetter(),
    async save(values, saved) {
      if (saved && values.contractorId !== saved.contractorId) {
        const previewRequest = fetchClient.POST('/admin/workers/{id}/preview', {
          params: { path: { id: saved.id } },
          body: { ...values, updatedAt: saved.updatedAt },
        });
        if (!(await confirmRepricing(previewRequest))) return undefined;
      }
      return saveWorker(values, saved);
    },
    onSaved: onClose,
  });
  const { getInputProps, getInitialValues, isDirty } = editor.form;
  const placeholder = t('records:optional');

  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('fullName')} data-autofocus {...getInputProps('fullName')} />
      <NamedRecordSelect
        kind="contractor"
        placeholder={t('common:ownWorkers')}
        clearable
        {...getInputProps('contractorId')}
      />
      {record && isDirty('contractorId') && (
        <DateField
          label={t('contractorValidFrom')}
          description={t('contractorValidFromHint')}
          maxDate={getInitialValues().contractorValidFrom}
          {...getInputProps('contractorValidFrom')}
        />
      )}
      <Group grow align="flex-start" gap="sm">
        <TextInput
          label={t('nationalId')}
          placeholder={placeholder}
          {...getInputProps('nationalId')}
        />
        <TextInput
          label={t('employeeCode')}
          placeholder={placeholder}
          {...getInputProps('employeeCode')}
        />
      </Group>
      <TextInput
        label={t('tags.nfc.value')}
        description={t('tags.nfc.hint')}
        placeholder={placeholder}
        {...getInputProps('nfcUid')}
      />
      {moveDialog}
      {repricingDialog}
    </RecordForm>
  );
}
