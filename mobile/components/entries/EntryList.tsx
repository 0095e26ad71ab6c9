import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import type { Unit } from '../../domain/records';
import type { EntryFilter } from '../../services/database/entries';
import { useListEntriesInfiniteQuery } from '../../store/api/entries';
import { QueryContent } from '../common/QueryContent';
import { EntryRow } from './EntryRow';
import { NoEntries } from './NoEntries';

export function EntryList({ filter, unit }: { filter: EntryFilter; unit: Unit }): ReactNode {
  const navigation = useNavigation();
  const query = useListEntriesInfiniteQuery(filter);
  return (
    <QueryContent query={query}>
      {({ pages }) => {
        const entries = pages.flatMap((page) => page.items);
        if (entries.length === 0) {
          return <NoEntries isFiltered={Boolean(filter.search ?? filter.workerId)} />;
        }
        return (
          <FlashList
            data={entries}
            keyExtractor={(entry) => entry.id}
            renderItem={({ item: entry }) => (
              <EntryRow
                entry={entry}
                unit={unit}
                onPress={() => navigation.navigate('EditEntry', { entryId: entry.id })}
              />
            )}
            onEndReached={() => query.hasNextPage && query.fetchNextPage()}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        );
      }}
    </QueryContent>
  );
}
