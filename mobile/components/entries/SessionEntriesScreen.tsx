import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { useGetSessionQuery, useGetSessionTotalsQuery } from '../../store/api/sessions';
import { IconButton } from '../common/IconButton';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField } from '../common/SearchField';
import { useSessionLabels } from '../common/useSessionLabels';
import { EntryList } from './EntryList';
import { EntryTabs } from './EntryTabs';
import { SessionActions } from './SessionActions';

export function SessionEntriesScreen({ route }: ScreenProps<'SessionEntries'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation('entries');
  const { formatTotals } = useSessionLabels();
  const sessionQuery = useGetSessionQuery(sessionId);
  const { data: totals } = useGetSessionTotalsQuery(sessionId);
  const [search, setSearch] = useState<string | null>(null);
  const isSearching = search !== null;
  const session = sessionQuery.data;

  return (
    <Screen
      className="gap-2"
      header={
        <ScreenHeader
          title={t('title')}
          subtitle={session && totals && formatTotals(totals, session.unit)}
          action={
            <IconButton
              icon={isSearching ? 'close' : 'search'}
              label={isSearching ? t('closeSearch') : t('openSearch')}
              onPress={() => setSearch(isSearching ? null : '')}
            />
          }
        />
      }
      footer={
        session && totals && !isSearching && <SessionActions session={session} totals={totals} />
      }
    >
      <QueryContent query={sessionQuery}>
        {(loadedSession) =>
          isSearching ? (
            <>
              <SearchField autoFocus label={t('search')} value={search} onChange={setSearch} />
              <EntryList filter={{ sessionId, search }} unit={loadedSession.unit} />
            </>
          ) : (
            <EntryTabs session={loadedSession} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
