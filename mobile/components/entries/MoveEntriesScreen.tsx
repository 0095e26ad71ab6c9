import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { useListSelectableEntriesQuery } from '../../store/api/entry-selection';
import { useGetSessionQuery } from '../../store/api/sessions';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { useSessionLabels } from '../common/useSessionLabels';
import { EntrySelection } from './EntrySelection';
import { NoEntries } from './NoEntries';

export function MoveEntriesScreen({ route }: ScreenProps<'MoveEntries'>): ReactNode {
  const { sessionId } = route.params;
  const { t } = useTranslation('entries');
  const { getTitle } = useSessionLabels();
  const sessionQuery = useGetSessionQuery(sessionId);
  const entriesQuery = useListSelectableEntriesQuery(sessionId);
  const subtitle = sessionQuery.data && getTitle(sessionQuery.data);
  return (
    <Screen
      className="gap-2"
      header={<ScreenHeader title={t('move.action')} subtitle={subtitle} />}
    >
      <QueryContent query={sessionQuery}>
        {(session) => (
          <QueryContent query={entriesQuery}>
            {(entries) =>
              entries.length === 0 ? (
                <NoEntries isFiltered={false} />
              ) : (
                <EntrySelection session={session} entries={entries} />
              )
            }
          </QueryContent>
        )}
      </QueryContent>
    </Screen>
  );
}
