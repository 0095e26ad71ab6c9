import type { SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordSelect } from '../common/records/RecordSelect';

/** Offers reviewed workers, also inactive ones, with the details that tell namesakes apart. */
export function WorkerSelect(props: Omit<SelectProps, 'data'>): ReactNode {
  const { t } = useTranslation(['workers', 'records']);
  return (
    <RecordSelect
      path="/admin/workers"
      filters={{ provisional: false }}
      getLabel={({ fullName, nationalId, employeeCode, contractorName, active }) =>
        [
          fullName,
          nationalId ?? employeeCode,
          contractorName,
          !active && t('records:status.inactive'),
        ]
          .filter(Boolean)
          .join(' · ')
      }
      placeholder={t('search')}
      {...props}
    />
  );
}
