import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import type { SessionDetails } from '../../domain/records';
import type { WorkerTotals } from '../../services/database/totals';
import { useGetSessionQuery, useGetSessionTotalsQuery } from '../../store/api/sessions';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SearchField } from '../common/SearchField';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { useFormatters } from '../common/useFormatters';
import { useSessionLabels } from '../common/useSessionLabels';
import { EntryList } from './EntryList';
import { SessionActions } from './SessionActions';
import { WorkerTotalsList } from './WorkerTotalsList';

const TABS = ['entries', 'workers'] as const;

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

function EntryTabs({ session }: { session: SessionDetails }): ReactNode {
  const { t } = useTranslation('entries');
  const { getTitle } = useSessionLabels();
  const { formatDay } = useFormatters();
  const [tab, setTab] = useState<(typeof TABS)[number]>('entries');
  const [worker, setWorker] = useState<WorkerTotals | null>(null);

  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={(value) => {
          setTab(value);
          setWorker(null);
        }}
      />
      <Text size="secondary" color="textMuted" numberOfLines={1} className="text-center">
        {formatDay(session.date)} · {getTitle(session)}
      </Text>
      {worker && (
        <Button
          label={t('allWorkers')}
          icon="chevron-back"
          variant="muted"
          size="small"
          className="self-start"
          onPress={() => setWorker(null)}
        />
      )}
      {tab === 'workers' && !worker ? (
        <WorkerTotalsList session={session} onSelect={setWorker} />
      ) : (
        <EntryList
          filter={{ sessionId: session.id, workerId: worker?.workerId }}
          unit={session.unit}
        />
      )}
    </>
  );
}
