import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCreateOutline, IoPeopleOutline, IoPrintOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';

import { getCardsPath } from '../cards/card-selection';
import { EmptyState } from '../common/EmptyState';
import { MenuLink } from '../common/records/MenuLink';
import { useRecordList } from '../common/records/record-api';
import { RecordListCard } from '../common/records/RecordListCard';
import { ActivationMenuItem, RowMenu } from '../common/records/RowMenu';
import { useActivation } from '../common/records/useActivation';
import type { ListState } from '../common/records/useListState';
import { useWorkerColumns } from './useWorkerColumns';
import type { Worker } from './useWorkerSave';

interface WorkerTableProps {
  list: ListState;
  selectedWorkers: Worker[];
  onSelectionChange: (workers: Worker[]) => void;
}

export function WorkerTable(props: WorkerTableProps): ReactNode {
  const { list, selectedWorkers, onSelectionChange } = props;
  const { t } = useTranslation(['workers', 'records']);
  const { search } = useLocation();
  const query = useRecordList('/admin/workers', list.query);
  const columns = useWorkerColumns();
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
        columns.name,
        columns.contractor,
        columns.nationalId,
        columns.employeeCode,
        columns.tags,
        columns.status,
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
