import { Badge, Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { api } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { PAGE_SIZE } from '../common/paging';
import { Person } from '../common/Person';
import { RecordListCard } from '../common/records/RecordListCard';
import { useCloseForm } from '../common/records/useCloseForm';
import { useListState } from '../common/records/useListState';
import { useFormat } from '../common/useFormat';
import { MappingDialog } from './MappingDialog';
import { RefusedEntryDrawer } from './RefusedEntryDrawer';
import { useRefusalText, type RefusedEntry } from './useRefusalText';

const PAGE_PATH = '/refused-entries';

function MappingButton({ entry }: { entry: RefusedEntry }): ReactNode {
  const { t } = useTranslation('refusedEntries');
  const [isOpen, { open, close }] = useDisclosure();
  if (!entry.unknownReference) return null;
  return (
    <>
      <Button size="xs" miw="max-content" onClick={open}>
        {t('mapping.action')}
      </Button>
      {isOpen && <MappingDialog entry={entry} kind={entry.unknownReference.kind} onClose={close} />}
    </>
  );
}

export function RefusedEntriesPage(): ReactNode {
  const { t } = useTranslation(['refusedEntries', 'records']);
  const format = useFormat();
  const { getWorkerName, getQuantity, getReason } = useRefusalText();
  const { entryId } = useParams();
  const closeDrawer = useCloseForm(PAGE_PATH);
  const list = useListState('refusedAt');
  const query = api.useQuery(
    'get',
    '/admin/refused-entries',
    { params: { query: { limit: PAGE_SIZE, offset: (list.page - 1) * PAGE_SIZE } } },
    { placeholderData: keepPreviousData },
  );
  const openEntry = query.data?.items.find(({ id }) => id === entryId);

  return (
    <>
      <PageHeader title={t('title')} description={t('description')} backPath="/phones" />
      <RecordListCard
        list={list}
        query={query}
        pagePath={PAGE_PATH}
        columns={[
          {
            accessor: 'knownNames.worker',
            title: t('records:kinds.worker'),
            render: (entry) => <Person name={getWorkerName(entry)} />,
          },
          {
            accessor: 'workDate',
            title: t('workDate'),
            noWrap: true,
            render: ({ workDate }) => workDate && format.date(workDate),
          },
          { accessor: 'knownNames.task', title: t('records:kinds.task') },
          { accessor: 'knownNames.field', title: t('records:kinds.field') },
          { accessor: 'quantity', title: t('quantity'), textAlign: 'right', render: getQuantity },
          {
            accessor: 'code',
            title: t('reason'),
            render: (entry) => (
              <Badge color="danger" miw="max-content">
                {getReason(entry)}
              </Badge>
            ),
          },
        ]}
        renderActions={(entry) => <MappingButton entry={entry} />}
        emptyState={
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            title={t('emptyTitle')}
            description={t('emptyDescription')}
          />
        }
      />
      {openEntry && <RefusedEntryDrawer entry={openEntry} onClose={closeDrawer} />}
    </>
  );
}
