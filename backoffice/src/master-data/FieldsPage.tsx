import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLeafOutline } from 'react-icons/io5';

import { RecordsPage } from '../common/records/RecordsPage';
import { NameAndCodeForm } from './NameAndCodeForm';

export function FieldsPage(): ReactNode {
  const { t } = useTranslation('masterData');
  return (
    <RecordsPage
      path="/admin/fields"
      icon={IoLeafOutline}
      texts={t('fields', { returnObjects: true })}
      columns={[
        { accessor: 'name', title: t('name'), sortable: true, width: '50%' },
        { accessor: 'code', title: t('code'), sortable: true },
      ]}
      Form={NameAndCodeForm}
    />
  );
}
