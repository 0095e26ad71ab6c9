import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline, IoPrintOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { getCardsPath } from '../cards/card-selection';
import { PageHeader } from '../common/PageHeader';
import { AddButton } from '../common/records/AddButton';
import { ListFilters } from '../common/records/ListFilters';
import { RecordDrawer } from '../common/records/RecordDrawer';
import { useFilterOptions } from '../common/records/useFilterOptions';
import { useListState } from '../common/records/useListState';
import { SelectFilter } from '../common/SelectFilter';
import { SelectionBar } from '../common/SelectionBar';
import { DownloadButton } from '../imports/DownloadButton';
import { IMPORT_PAGE_PATH } from '../imports/import-api';
import { OWN_WORKERS } from '../reports/filters';
import { ProvisionalWorkersBanner } from './ProvisionalWorkersBanner';
import type { Worker } from './useWorkerSave';
import { WorkerForm } from './WorkerForm';
import { WorkerTable } from './WorkerTable';

const MISSING_TAGS = ['nfc', 'qr', 'both'] as const;

export function WorkersPage(): ReactNode {
  const { t } = useTranslation(['workers', 'common', 'imports']);
  const list = useListState('fullName', ['contractorId', 'missingTag']);
  const { contractorId, missingTag } = list.parameters;
  const contractorOptions = useFilterOptions('/admin/contractors');
  const [selectedWorkers, setSelectedWorkers] = useState<Worker[]>([]);
  const count = selectedWorkers.length;
  const workerIds = selectedWorkers.map(({ id }) => id);

  return (
    <>
      <PageHeader title={t('title')} description={t('description')}>
        <Button
          component={Link}
          to={IMPORT_PAGE_PATH}
          variant="default"
          leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
        >
          {t('imports:import')}
        </Button>
        <DownloadButton path="/admin/exports/workers.xlsx" filters={list.query}>
          {t('imports:export')}
        </DownloadButton>
        <Button
          component={Link}
          to={getCardsPath({ contractorId })}
          variant="default"
          leftSection={<IoPrintOutline size={18} aria-hidden />}
        >
          {t('printCards')}
        </Button>
        <AddButton pagePath="/workers">{t('add')}</AddButton>
      </PageHeader>
      <ListFilters list={list} searchLabel={t('search')}>
        <SelectFilter
          label={t('contractor')}
          options={[{ value: OWN_WORKERS, label: t('common:ownWorkers') }, ...contractorOptions]}
          value={contractorId}
          onChange={(value) => list.update({ contractorId: value })}
        />
        <SelectFilter
          label={t('tags.title')}
          options={MISSING_TAGS.map((value) => ({ value, label: t(`tags.missing.${value}`) }))}
          value={missingTag}
          onChange={(value) => list.update({ missingTag: value })}
        />
      </ListFilters>
      <ProvisionalWorkersBanner />
      <WorkerTable
        list={list}
        selectedWorkers={selectedWorkers}
        onSelectionChange={setSelectedWorkers}
      />
      <SelectionBar count={count} onClear={() => setSelectedWorkers([])}>
        <Button
          component={Link}
          to={getCardsPath({ workerIds })}
          size="sm"
          leftSection={<IoPrintOutline size={18} aria-hidden />}
        >
          {t('printSelected', { count })}
        </Button>
      </SelectionBar>
      <RecordDrawer
        path="/admin/workers"
        texts={{ add: t('add'), edit: t('edit') }}
        Form={WorkerForm}
      />
    </>
  );
}
