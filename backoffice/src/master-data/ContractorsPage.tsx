import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBriefcaseOutline, IoPeopleOutline, IoPrintOutline } from 'react-icons/io5';

import { MenuLink } from '../common/records/MenuLink';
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
          <MenuLink to={`/workers?contractorId=${id}`} icon={IoPeopleOutline}>
            {t('contractors.showWorkers')}
          </MenuLink>
          <MenuLink to={`/cards?contractorId=${id}`} icon={IoPrintOutline}>
            {t('contractors.printCards')}
          </MenuLink>
        </>
      )}
    />
  );
}
