import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';

import type { SessionDetails } from '../../domain/records';
import { selectManualDelivery } from '../../store/capture/selectors';
import { useAppSelector } from '../../store/hooks';
import { useServices } from '../common/useServices';
import { CaptureOverlays, type ToolSheet } from './CaptureOverlays';
import { DeliveryPanel } from './DeliveryPanel';
import { QueueCard } from './QueueCard';
import { SummaryCard } from './SummaryCard';
import { TeamPanel } from './TeamPanel';
import { useCaptureState } from './useCapture';
import { useIdentification } from './useIdentification';
import { WaitingPanel } from './WaitingPanel';
import { WorkerCheckPanel } from './WorkerCheckPanel';

/** Chooses the panel for the capture state of a session that accepts entries. */
export function CaptureWorkspace({ session }: { session: SessionDetails }): ReactNode {
  const { system } = useServices();
  const identification = useIdentification();
  const delivery = useAppSelector(selectManualDelivery);
  const queue = useCaptureState('queue');
  const workerCheck = useCaptureState('workerCheck');
  const [toolSheet, setToolSheet] = useState<ToolSheet | null>(null);

  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  function renderSummary() {
    // A worker who checks their own day sees nobody else's figures.
    if (workerCheck) return null;
    const isQueueWaiting = queue.length > 0 && delivery !== null;
    return isQueueWaiting ? <QueueCard queue={queue} /> : <SummaryCard session={session} />;
  }

  function renderPanel() {
    if (workerCheck) {
      return (
        <WorkerCheckPanel session={session} identification={identification} {...workerCheck} />
      );
    }
    if (delivery?.step === 'team') {
      return <TeamPanel team={delivery.workers} identification={identification} />;
    }
    if (delivery) return <DeliveryPanel session={session} delivery={delivery} />;
    return (
      <WaitingPanel
        session={session}
        identification={identification}
        onChangeMode={() => setToolSheet('mode')}
        onChangeWork={() => setToolSheet('changeWork')}
      />
    );
  }

  return (
    <>
      {renderSummary()}
      {renderPanel()}
      <CaptureOverlays
        session={session}
        identification={identification}
        toolSheet={toolSheet}
        onCloseToolSheet={() => setToolSheet(null)}
      />
    </>
  );
}
