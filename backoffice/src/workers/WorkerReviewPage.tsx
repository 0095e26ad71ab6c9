import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';

import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { useRecordList } from '../common/records/record-api';
import { RecordListCard } from '../common/records/RecordListCard';
import { useListState } from '../common/records/useListState';
import { useFormat } from '../common/useFormat';
import { ReviewActions } from './ReviewActions';
import { useWorkerColumns } from './useWorkerColumns';

export function WorkerReviewPage(): ReactNode {
  const { t } = useTranslation('workers');
  const format = useFormat();
  const list = useListState('fullName');
  const query = useRecordList('/admin/workers', { ...list.query, provisional: true });
  const columns = useWorkerColumns();

  return (
    <>
      <PageHeader
        title={t('review.title')}
        description={t('review.description')}
        backPath="/workers"
      />
      <RecordListCard
        list={list}
        query={query}
        pagePath="/workers"
        columns={[
          columns.name,
          columns.contractor,
          columns.nationalId,
          columns.tags,
          {
            accessor: 'addedAt',
            title: t('review.added'),
            sortable: true,
            noWrap: true,
            render: ({ addedAt, addedByName }) => (
              <>
                {addedByName}
                <Text size="xs" c="dimmed">
                  {addedAt && format.dateTime(addedAt)}
                </Text>
              </>
            ),
          },
        ]}
        renderActions={(worker) => <ReviewActions worker={worker} />}
        emptyState={
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            title={t('review.emptyTitle')}
            description={t('review.emptyDescription')}
          />
        }
      />
    </>
  );
}
