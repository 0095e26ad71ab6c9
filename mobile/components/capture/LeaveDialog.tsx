import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { useCaptureEvents, useCaptureState, useUnrecordedNames } from './useCapture';

/** Asks before a back action loses a quantity, a team or a queued worker. */
export function LeaveDialog(): ReactNode {
  const navigation = useNavigation();
  const { workerCheckEnded } = useCaptureEvents();
  const unrecordedNames = useUnrecordedNames();
  const hasQuestion = useCaptureState('question') !== null;
  const isCheckingWorker = useCaptureState('workerCheck') !== null;
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isCheckingWorker || unrecordedNames !== '', ({ data }) => {
    if (isCheckingWorker) workerCheckEnded();
    else setLeaveAction(data.action);
  });

  return (
    leaveAction &&
    !hasQuestion && (
      <DiscardDialog
        names={unrecordedNames}
        onConfirm={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
}
