import { useEffect, useState, type ReactNode } from 'react';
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
import { SignInExpiredState } from '../sign-in/SignInExpiry';
import { BlockedPanel } from './BlockedPanel';
import { CaptureWorkspace } from './CaptureWorkspace';
import { Column } from './Column';
import { DateChangedState } from './DateChangedState';
import { SessionClosedState } from './SessionClosedState';
import { useCaptureEvents, useCaptureState, useUnrecordedNames } from './useCapture';
import { useCaptureAlerts } from './useCaptureAlerts';

function CaptureContent({ session }: { session: SessionDetails }): ReactNode {
  const dispatch = useAppDispatch();
  const { today } = useFormatters();
  const isExpired = useAppSelector((state) => state.auth.validity === 'expired');
  const isOpened = useCaptureState('session')?.id === session.id;
  const isIdle = useUnrecordedNames() === '';
  // The day on which the supervisor last chose to record in this session.
  const [confirmedDate, setConfirmedDate] = useState(today);

  useEffect(() => void dispatch(openSession(session)), [dispatch, session]);

  const renderBlocked = (reason: ReactNode) => (
    <BlockedPanel session={session}>{reason}</BlockedPanel>
  );

  if (isExpired) return renderBlocked(<SignInExpiredState />);
  if (session.status === 'closed')
    return renderBlocked(<SessionClosedState sessionId={session.id} />);
  if (isIdle && today !== confirmedDate && today !== session.date) {
    return renderBlocked(
      <DateChangedState session={session} onContinue={() => setConfirmedDate(today)} />,
    );
  }
  return isOpened ? <CaptureWorkspace session={session} /> : <Skeleton />;
}

export function CaptureScreen({ navigation, route }: ScreenProps<'Capture'>): ReactNode {
  const { t } = useTranslation(['capture', 'entries']);
  const { formatDate } = useFormatters();
  const { getCrewName } = useSessionLabels();
  const { sessionId } = route.params;
  const { currentData: session, isError, refetch } = useGetSessionQuery(sessionId);
  const isCheckingWorker = useCaptureState('workerCheck') !== null;
  const { screenLeft } = useCaptureEvents();

  // These outlive the content, which unmounts while a session loads or fails to load.
  useCaptureAlerts();
  useEffect(() => () => void screenLeft(), [screenLeft]);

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
