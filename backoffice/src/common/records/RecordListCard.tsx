import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoSearch } from 'react-icons/io5';

import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { PAGE_SIZE } from '../paging';
import { QueryState } from '../QueryState';
import type { RecordList } from './record-api';
import { RecordTable, type RecordTableProps } from './RecordTable';

interface RecordListCardProps<Item> extends RecordTableProps<Item> {
  query: UseQueryResult<RecordList<Item>, unknown>;
  /** Shown when the list is empty although no filter is set. */
  emptyState: ReactNode;
}

/** The table of a list query, or its loading, error, empty or no-match state. */
export function RecordListCard<Item extends { id: string }>({
  query,
  emptyState,
  ...tableProps
}: RecordListCardProps<Item>): ReactNode {
  const { t } = useTranslation(['records', 'common']);
  const { list } = tableProps;
  const lastPage = query.data && Math.max(Math.ceil(query.data.totalCount / PAGE_SIZE), 1);
  const isPastLastPage = lastPage !== undefined && list.page > lastPage && !query.isPlaceholderData;

  useEffect(() => {
    if (isPastLastPage) list.update({ page: String(lastPage) }, { replace: true });
  }, [isPastLastPage, lastPage, list]);

  function renderList(data: RecordList<Item>): ReactNode {
    if (data.totalCount > 0)
      return <RecordTable {...tableProps} data={data} isOutdated={query.isPlaceholderData} />;
    if (!list.isFiltered) return emptyState;
    return (
      <EmptyState
        icon={IoSearch}
        tone="info"
        title={t('common:filters.noMatch')}
        description={t('list.noMatchDescription')}
      />
    );
  }

  return (
    <Card px={12} py={8}>
      <QueryState query={query}>{renderList}</QueryState>
    </Card>
  );
}
