import { Group, Input, NumberInput, Radio, Stack, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { trimDecimal } from '../common/records/decimal-text';
import { DecimalInput } from '../common/records/DecimalInput';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { saveRecord, useRecord } from '../common/records/record-api';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { useRecordForm } from '../common/records/useRecordForm';

const CAPTURE_MODES = ['quantity', 'fixed', 'weigh'] as const;
const DEFAULT_DUPLICATE_WINDOW_SECONDS = 30;

function getValues(task: Schemas['TaskDetail'] | undefined) {
  return {
    name: task?.name ?? '',
    unitId: task?.unitId ?? null,
    captureMode: task?.captureMode ?? 'quantity',
    fixedQuantity: trimDecimal(task?.fixedQuantity),
    containerTare: trimDecimal(task?.containerTare),
    minimumQuantity: trimDecimal(task?.minimumQuantity),
    maximumQuantity: trimDecimal(task?.maximumQuantity),
    duplicateWindowSeconds: task?.duplicateWindowSeconds ?? DEFAULT_DUPLICATE_WINDOW_SECONDS,
  };
}

export function TaskForm({ path, record, onClose }: RecordFormProps<'/admin/tasks'>): ReactNode {
  const { t } = useTranslation(['masterData', 'records']);
  const editor = useRecordForm({
    path,
    record,
    getValues,
    save: (values, saved) =>
      saveRecord(path, saved, {
        ...values,
        fixedQuantity: values.captureMode === 'fixed' ? values.fixedQuantity : null,
      }),
    onSaved: onClose,
  });
  const { getInputProps, values } = editor.form;
  const { data: unit } = useRecord('/admin/units', values.unitId);
  const optionalProps = { placeholder: t('records:optional'), suffix: unit?.name };

  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('name')} data-autofocus {...getInputProps('name')} />
      <NamedRecordSelect
        kind="unit"
        description={t('tasks.unitHint')}
        disabled={record !== undefined}
        {...getInputProps('unitId')}
      />
      <Radio.Group label={t('tasks.mode')} {...getInputProps('captureMode')}>
        <Stack gap="sm" my={8}>
          {CAPTURE_MODES.map((mode) => (
            <Radio
              key={mode}
              value={mode}
              label={t(`tasks.modes.${mode}.label`)}
              description={t(`tasks.modes.${mode}.description`)}
              disabled={mode === 'weigh' && unit?.isWeight === false}
            />
          ))}
        </Stack>
      </Radio.Group>
      {values.captureMode === 'fixed' && (
        <DecimalInput
          label={t('tasks.fixedQuantity')}
          suffix={unit?.name}
          {...getInputProps('fixedQuantity')}
        />
      )}
      {(unit?.isWeight || values.containerTare !== null) && (
        <DecimalInput
          label={t('tasks.containerTare')}
          description={t('tasks.containerTareHint')}
          {...optionalProps}
          {...getInputProps('containerTare')}
        />
      )}
      <div>
        <Group grow align="flex-start" gap="sm">
          <DecimalInput
            label={t('tasks.minimum')}
            {...optionalProps}
            {...getInputProps('minimumQuantity')}
          />
          <DecimalInput
            label={t('tasks.maximum')}
            {...optionalProps}
            {...getInputProps('maximumQuantity')}
          />
        </Group>
        <Input.Description mt={8}>{t('tasks.rangeHint')}</Input.Description>
      </div>
      <NumberInput
        label={t('tasks.duplicateWindow')}
        description={t('tasks.duplicateWindowHint')}
        allowDecimal={false}
        allowNegative={false}
        hideControls
        {...getInputProps('duplicateWindowSeconds')}
      />
    </RecordForm>
  );
}
