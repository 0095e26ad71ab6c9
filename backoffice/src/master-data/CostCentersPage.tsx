import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusinessOutline } from 'react-icons/io5';

import { RecordsPage } from '../common/records/RecordsPage';
import { NameAndCodeForm } from './NameAndCodeForm';

export function CostCentersPage(): ReactNode {
  const { t } = useTranslation('masterData');
  return (
    <RecordsPage
      path="/admin/cost-centers"
      icon={IoBusinessOutline}
      texts={t('costCenters', { returnObjects: true })}
      columns={[
        { accessor: 'name', title: t('name'), sortable: true, width: '50%' },
        { accessor: 'code', title: t('code'), sortable: true },
      ]}
      Form={NameAndCodeForm}
    />
  );
}
