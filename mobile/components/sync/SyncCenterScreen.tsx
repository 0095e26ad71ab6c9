import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import { useListRefusedClockEventsQuery } from '../../store/api/crew-clock';
import {
  useGetSyncCountsQuery,
  useListRefusedEntriesQuery,
  useListRefusedWorkersQuery,
} from '../../store/api/sync';
import { useListRefusedTagLinksQuery } from '../../store/api/tag-links';
import { useAppSelector } from '../../store/hooks';
import { Notice } from '../common/Notice';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionTitle } from '../common/SectionTitle';
import { useFormatters } from '../common/useFormatters';
import { AttentionCard } from './AttentionCard';
import { RefusedTagLinkCard } from './RefusedTagLinkCard';
import { RefusedWorkerCard } from './RefusedWorkerCard';
import { SyncDetails } from './SyncDetails';
import { SyncHeadline } from './SyncHeadline';
import { SyncNowButton } from './SyncNowButton';
import { useRefusalMessage } from './useRefusalMessage';
import { useSyncSummary } from './useSyncSummary';

export function SyncCenterScreen({ navigation }: ScreenProps<'SyncCenter'>): ReactNode {
  const { t } = useTranslation(['sync', 'crewClock']);
  const { formatDayAndTime } = useFormatters();
  const getRefusalMessage = useRefusalMessage();
  const { isConnected, isSyncing, errorCode } = useAppSelector((state) => state.sync);
  const countsQuery = useGetSyncCountsQuery();
  const { refusedCount } = useSyncSummary();
  const { data: refusedWorkers = [] } = useListRefusedWorkersQuery();
  const { data: refusedLinks = [] } = useListRefusedTagLinksQuery();
  const { data: refusedEntries = [] } = useListRefusedEntriesQuery();
  const { data: refusedEvents = [] } = useListRefusedClockEventsQuery();
  // Being offline is the normal state in a field, not an error.
  const isErrorVisible =
    !isSyncing && errorCode !== null && (isConnected || errorCode !== 'unreachable');

  return (
    <Screen
      isScrollable
      className="gap-3"
      header={<ScreenHeader title={t('title')} />}
      footer={<SyncNowButton />}
    >
      <QueryContent query={countsQuery}>{() => <SyncHeadline />}</QueryContent>
      {isErrorVisible && (
        <Notice
          tone="danger"
          title={t(`errors.${errorCode}.title`)}
          message={t(`errors.${errorCode}.message`)}
        />
      )}
      {refusedCount > 0 && <SectionTitle title={t('attention')} />}
      {refusedWorkers.map((worker) => (
        <RefusedWorkerCard key={worker.id} worker={worker} />
      ))}
      {refusedLinks.map((link) => (
        <RefusedTagLinkCard key={link.id} link={link} />
      ))}
      {refusedEntries.map(({ id, workerName, capturedAt, syncError }) => (
        <AttentionCard
          key={id}
          title={`${workerName} · ${formatDayAndTime(capturedAt)}`}
          message={getRefusalMessage(syncError)}
          onPress={() => navigation.navigate('EditEntry', { entryId: id })}
        />
      ))}
      {refusedEvents.map(({ workerId, workerName, syncError, eventCount }) => (
        <AttentionCard
          key={`${workerId} ${syncError}`}
          title={t('crewClock:refused.title', { workerName, count: eventCount })}
          message={t('otherRefusal', { code: syncError })}
          onPress={() => navigation.navigate('CrewClock')}
        />
      ))}
      <SyncDetails />
    </Screen>
  );
}
