import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinNames } from '../../domain/capture/rules';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { useCaptureEvents, useCaptureState } from './useCapture';

/** Asks before a back action loses a quantity, a team or a queued worker. */
export function LeaveDialog(): ReactNode {
  const { t } = useTranslation('capture');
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
      <ConfirmDialog
        isVisible
        title={t('discard.title')}
        message={t('discard.message', { names: joinNames(unrecordedWorkers) })}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={() => {
          setLeaveAction(null);
          navigation.dispatch(leaveAction);
        }}
        onCancel={() => setLeaveAction(null)}
      />
    )
  );
}
