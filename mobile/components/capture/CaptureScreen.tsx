import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '../../app/routes';
import type { SessionDetails } from '../../domain/records';
import { useGetSessionQuery } from '../../store/api/sessions';
import { openSession } from '../../store/capture/thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton } from '../common/IconButton';
import { QueryContent } from '../common/QueryContent';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';
import { Skeleton } from '../common/Skeleton';
import { useFormatters } from '../common/useFormatters';
import { useSessionLabels } from '../common/useSessionLabels';
import { BlockedPanel } from './BlockedPanel';
import { CaptureWorkspace } from './CaptureWorkspace';
import { Column } from './Column';
import { SummaryCard } from './SummaryCard';
import { useCaptureEvents, useCaptureState } from './useCapture';

function CaptureContent({ session }: { session: SessionDetails }): ReactNode {
  const dispatch = useAppDispatch();
  const { screenLeft } = useCaptureEvents();
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const isOpened = useCaptureState('session')?.id === session.id;

  useEffect(() => void dispatch(openSession(session)), [dispatch, session]);
  useEffect(() => () => void screenLeft(), [screenLeft]);

  if (session.status === 'open' && !isExpired) {
    return isOpened ? <CaptureWorkspace session={session} /> : <Skeleton />;
  }
  return (
    <>
      <SummaryCard session={session} />
      <BlockedPanel sessionId={session.id} reason={isExpired ? 'signInExpired' : 'sessionClosed'} />
    </>
  );
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation(['capture', 'entries']);
  const { formatDate } = useFormatters();
  const { getCrewName } = useSessionLabels();
  const { sessionId } = route.params;
  const { currentData: session, isError, refetch } = useGetSessionQuery(sessionId);
  const isCheckingWorker = useCaptureState('workerCheck') !== null;

  const header = isCheckingWorker ? (
    <ScreenHeader title={t('check.title')} subtitle={session && formatDate(session.date)} />
  ) : (
    <ScreenHeader
      title={session?.task.name ?? ''}
      // The date comes first, so that long names cannot push it out of view.
      subtitle={
        session && [formatDate(session.date), session.field.name, getCrewName(session)].join(' · ')
      }
      action={
        <IconButton
          icon="list"
          label={t('entries:title')}
          onPress={() => navigation.navigate('SessionEntries', { sessionId })}
        />
      }
    />
  );

  return (
    <Screen header={header}>
      <Column>
        <QueryContent query={{ data: session, isError, refetch }}>
          {(data) => <CaptureContent key={data.id} session={data} />}
        </QueryContent>
      </Column>
    </Screen>
  );
}
