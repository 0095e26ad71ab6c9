import { Select, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCubeOutline } from 'react-icons/io5';

import { saveRecord } from '../common/records/record-api';
import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { RecordsPage } from '../common/records/RecordsPage';
import { useRecordForm } from '../common/records/useRecordForm';
import { useFormat } from '../common/useFormat';

const MEASURES = ['count', 'kg', 'g', 'lb', 'oz'] as const;
const DECIMAL_COUNTS = [0, 1, 2, 3];

function useDecimalsLabel(): (decimals: number) => string {
  const { t } = useTranslation('masterData');
  const format = useFormat();
  return (decimals) =>
    t('units.decimalsExample', { decimals, example: format.quantity('12', decimals) });
}

function UnitForm({ path, record, onClose }: RecordFormProps<'/admin/units'>): ReactNode {
  const { t } = useTranslation('masterData');
  const getDecimalsLabel = useDecimalsLabel();
  const editor = useRecordForm({
    path,
    record,
    getValues: (saved) => ({
      name: saved?.name ?? '',
      measure: saved?.massUnit ?? 'count',
      decimals: saved?.decimals ?? 0,
    }),
    save: ({ measure, ...values }, saved) => {
      const isWeight = measure !== 'count';
      return saveRecord(path, saved, { ...values, isWeight, massUnit: isWeight ? measure : null });
    },
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput
        label={t('name')}
        description={t('units.nameHint')}
        data-autofocus
        {...getInputProps('name')}
      />
      <Select
        label={t('units.measure')}
        description={t('units.measureHint')}
        data={MEASURES.map((value) => ({ value, label: t(`units.measures.${value}`) }))}
        allowDeselect={false}
        disabled={record !== undefined}
        {...getInputProps('measure')}
      />
      <Select
        label={t('units.decimals')}
        description={t('units.decimalsHint')}
        data={DECIMAL_COUNTS.map((value) => ({ value, label: getDecimalsLabel(value) }))}
        allowDeselect={false}
        {...getInputProps('decimals')}
      />
    </RecordForm>
  );
}

export function UnitsPage(): ReactNode {
  const { t } = useTranslation('masterData');
  const getDecimalsLabel = useDecimalsLabel();
  return (
    <RecordsPage
      path="/admin/units"
      icon={IoCubeOutline}
      texts={t('units', { returnObjects: true })}
      columns={[
        { accessor: 'name', title: t('name'), sortable: true },
        {
          accessor: 'massUnit',
          title: t('units.measure'),
          sortable: true,
          render: ({ massUnit }) => t(`units.measures.${massUnit ?? 'count'}`),
        },
        {
          accessor: 'decimals',
          title: t('units.decimals'),
          sortable: true,
          render: ({ decimals }) => getDecimalsLabel(decimals),
        },
      ]}
      Form={UnitForm}
    />
  );
}
