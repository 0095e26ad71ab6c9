import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { joinNames } from '../../domain/capture/rules';
import { DiscardDialog } from './DiscardDialog';
import { useCaptureEvents, useCaptureState } from './useCapture';

/** Asks before a back action loses a quantity, a team or a queued worker. */
export function LeaveDialog(): ReactNode {
  const navigation = useNavigation();
  const { workerCheckEnded } = useCaptureEvents();
  const delivery = useCaptureState('delivery');
  const queue = useCaptureState('queue');
  const isCheckingWorker = useCaptureState('workerCheck') !== null;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  const unrecordedWorkers = [...(delivery?.workers ?? []), ...queue];

  usePreventRemove(isCheckingWorker || unrecordedWorkers.length > 0, ({ data }) => {
    if (isCheckingWorker) workerCheckEnded();
    else setLeaveAction(data.action);
  });

  return (
    leaveAction && (
      <DiscardDialog
        names={joinNames(unrecordedWorkers)}
        onConfirm={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
}
