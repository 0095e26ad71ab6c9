import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import type { SessionWithTotals } from '../../services/database/sessions';
import { useListSessionsQuery } from '../../store/api/sessions';
import { Animation } from '../common/Animation';
import { Button } from '../common/Button';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionTitle } from '../common/SectionTitle';
import { StateView } from '../common/StateView';
import { useFormatters } from '../common/useFormatters';
import { useResumeSession } from '../session-setup/useResumeSession';
import { HistoryRow } from './HistoryRow';

const SESSION_LIMIT = 500;

export function HistoryScreen({ navigation }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation('sessions');
  const { formatDay } = useFormatters();
  const { resumeSession, resumeDialog } = useResumeSession();
  const query = useListSessionsQuery({ limit: SESSION_LIMIT });

  const openSession = (session: SessionWithTotals) => {
    if (session.status === 'open') resumeSession(session);
    else navigation.navigate('SessionEntries', { sessionId: session.id });
  };

  const renderSessions = (unsortedSessions: SessionWithTotals[]) => {
    if (unsortedSessions.length === 0) {
      return (
        <StateView
          image={<Animation name="emptyCrate" />}
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        >
          <Button label={t('history.empty.action')} onPress={navigation.goBack} />
        </StateView>
      );
    }
    const sessions = [...unsortedSessions].sort((first, second) =>
      second.date.localeCompare(first.date),
    );
    return (
      <FlashList
        data={sessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item: session, index }) => (
          <>
            {session.date !== sessions[index - 1]?.date && (
              <SectionTitle title={formatDay(session.date)} />
            )}
            <HistoryRow session={session} onPress={() => openSession(session)} />
          </>
        )}
      />
    );
  };

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      <QueryContent query={query}>{renderSessions}</QueryContent>
      {resumeDialog}
    </Screen>
  );
}
