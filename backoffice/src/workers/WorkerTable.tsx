import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IoCreateOutline,
  IoPeopleOutline,
  IoPrintOutline,
  IoQrCodeOutline,
  IoWatchOutline,
} from 'react-icons/io5';
import { useLocation } from 'react-router';

import { getCardsPath } from '../cards/card-selection';
import { EmptyState } from '../common/EmptyState';
import { Person } from '../common/Person';
import { MenuLink } from '../common/records/MenuLink';
import { useRecordList } from '../common/records/record-api';
import { RecordListCard } from '../common/records/RecordListCard';
import { ActivationMenuItem, RowMenu } from '../common/records/RowMenu';
import { useActivation } from '../common/records/useActivation';
import type { ListState } from '../common/records/useListState';
import type { Worker } from './useWorkerSave';
import { WorkerStatus } from './WorkerStatus';

function WorkerTags({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation('workers');
  return (
    <Group gap="sm" wrap="nowrap" mih={20}>
      {worker.nfcUid && <IoWatchOutline size={18} role="img" title={t('tags.nfc.title')} />}
      {worker.qrCode && (
        <Group gap={6} wrap="nowrap">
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

interface WorkerTableProps {
  list: ListState;
  selectedWorkers: Worker[];
  onSelectionChange: (workers: Worker[]) => void;
}

export function WorkerTable(props: WorkerTableProps): ReactNode {
  const { list, selectedWorkers, onSelectionChange } = props;
  const { t } = useTranslation(['workers', 'records', 'common']);
  const { search } = useLocation();
  const query = useRecordList('/admin/workers', list.query);
  const toggleActive = useActivation('/admin/workers');

  const renderActions = (worker: Worker): ReactNode => (
    <RowMenu name={worker.fullName}>
      <MenuLink to={{ pathname: `/workers/${worker.id}/edit`, search }} icon={IoCreateOutline}>
        {t('records:edit')}
      </MenuLink>
      {worker.active && (
        <MenuLink to={getCardsPath({ workerIds: [worker.id] })} icon={IoPrintOutline}>
          {t('printCard')}
        </MenuLink>
      )}
      <ActivationMenuItem
        active={worker.active}
        onClick={() => toggleActive(worker, worker.fullName)}
      />
    </RowMenu>
  );

  return (
    <RecordListCard
      list={list}
      query={query}
      pagePath="/workers"
      columns={[
        {
          accessor: 'fullName',
          title: t('name'),
          sortable: true,
          render: (worker) => <Person name={worker.fullName} />,
        },
        {
          accessor: 'contractorName',
          title: t('contractor'),
          sortable: true,
          render: (worker) => worker.contractorName ?? t('common:ownWorkers'),
        },
        { accessor: 'nationalId', title: t('nationalId'), sortable: true, noWrap: true },
        { accessor: 'employeeCode', title: t('employeeCode'), sortable: true },
        {
          accessor: 'tags',
          title: t('tags.title'),
          render: (worker) => <WorkerTags worker={worker} />,
        },
        {
          accessor: 'active',
          title: t('records:status.label'),
          render: (worker) => <WorkerStatus worker={worker} />,
        },
      ]}
      selection={{
        selectedRecords: selectedWorkers,
        onSelectedRecordsChange: onSelectionChange,
        selectionTrigger: 'cell',
        isRecordSelectable: (worker) => worker.active,
        allRecordsSelectionCheckboxProps: { 'aria-label': t('selectPage') },
        getRecordSelectionCheckboxProps: ({ fullName }) => ({
          'aria-label': t('select', { name: fullName }),
        }),
      }}
      renderActions={renderActions}
      emptyState={
        <EmptyState
          icon={IoPeopleOutline}
          title={t('emptyTitle')}
          description={t('emptyDescription')}
        />
      }
    />
  );
}
