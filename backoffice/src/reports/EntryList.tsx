import { Button, Group, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkDoneOutline } from 'react-icons/io5';

import { api } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PAGE_SIZE } from '../common/paging';
import { QueryState } from '../common/QueryState';
import { useUrlParameters } from '../common/useUrlParameters';
import { EntrySelectionBar } from '../corrections/EntrySelectionBar';
import { EMPTY_SELECTION } from '../corrections/selection';
import { EntryTable } from './EntryTable';
import type { EntryFilters, EntryKind } from './filters';

interface EntryListProps {
  filters: EntryFilters;
  kind: EntryKind;
  totalCount?: number;
}

/** Holds the cursors of its pages, so it needs a new `key` when `filters` or `kind` change. */
export function EntryList({ filters, kind, totalCount }: EntryListProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [, updateParameters] = useUrlParameters();
  const [cursors, setCursors] = useState<string[]>([]);
  const [selection, setSelection] = useState(EMPTY_SELECTION);
  const query = api.useQuery(
    'get',
    '/admin/reports/yield/entries',
    { params: { query: { ...filters, kind, limit: PAGE_SIZE, cursor: cursors.at(-1) } } },
    { placeholderData: keepPreviousData },
  );
  const offset = cursors.length * PAGE_SIZE;
  const hasSeveralPages = offset > 0 || Boolean(query.data?.nextCursor);

  if (query.data?.items.length === 0 && offset === 0) {
    return (
      <EmptyState
        icon={IoCheckmarkDoneOutline}
        title={t(`noEntries.${kind}`)}
        description={t('noEntries.description')}
      />
    );
  }
  return (
    <QueryState query={query}>
      {({ items, nextCursor }) => (
        <>
          <EntryTable
            entries={items}
            selection={selection}
            onSelectionChange={setSelection}
            onOpenEntry={(entryId) => updateParameters({ entryId })}
          />
          <EntrySelectionBar
            selection={selection}
            onChange={setSelection}
            filters={filters}
            kind={kind}
            hasSeveralPages={hasSeveralPages}
          />
          <Group
            gap="xs"
            px={8}
            pt="sm"
            pb={4}
            display={hasSeveralPages || totalCount ? undefined : 'none'}
          >
            <Text size="sm" c="dimmed" flex={1}>
              {totalCount !== undefined &&
                t('common:table.range', {
                  from: offset + 1,
                  to: offset + items.length,
                  totalRecords: totalCount,
                })}
            </Text>
            {hasSeveralPages && (
              <>
                <Button
                  variant="default"
                  size="xs"
                  disabled={offset === 0}
                  onClick={() => setCursors(cursors.slice(0, -1))}
                >
                  {t('pages.newer')}
                </Button>
                <Button
                  variant="default"
                  size="xs"
                  disabled={!nextCursor}
                  onClick={() =>
                    nextCursor && !query.isPlaceholderData && setCursors([...cursors, nextCursor])
                  }
                >
                  {t('pages.older')}
                </Button>
              </>
            )}
          </Group>
        </>
      )}
    </QueryState>
  );
}
