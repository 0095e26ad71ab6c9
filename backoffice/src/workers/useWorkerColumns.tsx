import { Group, Text } from '@mantine/core';
import type { DataTableColumn } from 'mantine-datatable';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoQrCodeOutline, IoWatchOutline } from 'react-icons/io5';

import { Person } from '../common/Person';
import type { Worker } from './useWorkerSave';
import { WorkerStatus } from './WorkerStatus';

type ColumnName = 'name' | 'contractor' | 'nationalId' | 'employeeCode' | 'tags' | 'status';

function WorkerTags({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  return (
    <Group gap="sm" wrap="nowrap" mih={20}>
      {worker.nfcUid && <IoWatchOutline size={18} role="img" title={t('tags.nfc.title')} />}
      {worker.qrCode && (
        <Group gap={8} wrap="nowrap">
          <IoQrCodeOutline size={16} role="img" title={t('tags.qr.title')} />
          {worker.cardCode}
        </Group>
      )}
      {!worker.nfcUid && !worker.qrCode && (
        <Text inherit c="dimmed">
          {t('tags.none')}
        </Text>
      )}
    </Group>
  );
}

export function useWorkerColumns(): Record<ColumnName, DataTableColumn<Worker>> {
  const { t } = useTranslation(['workers', 'records', 'common']);
  return {
    name: {
      accessor: 'fullName',
      title: t('name'),
      sortable: true,
      render: (worker) => <Person name={worker.fullName} />,
    },
    contractor: {
      accessor: 'contractorName',
      title: t('contractor'),
      sortable: true,
      render: (worker) => worker.contractorName ?? t('common:ownWorkers'),
    },
    nationalId: { accessor: 'nationalId', title: t('nationalId'), sortable: true, noWrap: true },
    employeeCode: { accessor: 'employeeCode', title: t('employeeCode'), sortable: true },
    tags: {
      accessor: 'tags',
      title: t('tags.title'),
      render: (worker) => <WorkerTags worker={worker} />,
    },
    status: {
      accessor: 'active',
      title: t('records:status.label'),
      render: (worker) => <WorkerStatus worker={worker} />,
    },
  };
}
