import { Menu, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBriefcaseOutline, IoPeopleOutline, IoPrintOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import type { RecordFormProps } from '../common/records/RecordDrawer';
import { RecordForm } from '../common/records/RecordForm';
import { RecordsPage } from '../common/records/RecordsPage';
import { useRecordForm } from '../common/records/useRecordForm';

function ContractorForm({
  path,
  record,
  onClose,
}: RecordFormProps<'/admin/contractors'>): ReactNode {
  const { t } = useTranslation('masterData');
  const editor = useRecordForm({
    path,
    record,
    getValues: (saved) => ({ name: saved?.name ?? '', taxId: saved?.taxId ?? '' }),
    onSaved: onClose,
  });
  const { getInputProps } = editor.form;
  return (
    <RecordForm editor={editor} onCancel={onClose}>
      <TextInput label={t('name')} data-autofocus {...getInputProps('name')} />
      <TextInput
        label={t('contractors.taxId')}
        placeholder={t('optional', { ns: 'records' })}
        {...getInputProps('taxId')}
      />
    </RecordForm>
  );
}

export function ContractorsPage(): ReactNode {
  const { t } = useTranslation('masterData');
  return (
    <RecordsPage
      path="/admin/contractors"
      icon={IoBriefcaseOutline}
      texts={t('contractors', { returnObjects: true })}
      columns={[
        { accessor: 'name', title: t('name'), sortable: true, width: '50%' },
        { accessor: 'taxId', title: t('contractors.taxId'), sortable: true },
      ]}
      Form={ContractorForm}
      renderMenuItems={({ id }) => (
        <>
          <Menu.Item
            component={Link}
            to={`/workers?contractorId=${id}`}
            leftSection={<IoPeopleOutline size={16} aria-hidden />}
          >
            {t('contractors.showWorkers')}
          </Menu.Item>
          <Menu.Item
            component={Link}
            to={`/cards?contractorId=${id}`}
            leftSection={<IoPrintOutline size={16} aria-hidden />}
          >
            {t('contractors.printCards')}
          </Menu.Item>
        </>
      )}
    />
  );
}
