import { StackActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SessionDetails, Totals } from '../../domain/records';
import { canReopenSession } from '../../domain/sessions';
import { useCloseSessionMutation, useReopenSessionMutation } from '../../store/api/sessions';
import { useAppSelector } from '../../store/hooks';
import { useCaptureEvents, useUnrecordedNames } from '../capture/useCapture';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { showToast } from '../common/toast';
import { useSave } from '../common/useSave';
import { useServices } from '../common/useServices';
import { useSessionLabels } from '../common/useSessionLabels';

interface SessionActionsProps {
  session: SessionDetails;
  totals: Totals;
}

export function SessionActions({ session, totals }: SessionActionsProps): ReactNode {
  const { t } = useTranslation(['entries', 'capture']);
  const navigation = useNavigation();
  const { system } = useServices();
  const { formatTotals } = useSessionLabels();
  const save = useSave();
  const supervisorId = useAppSelector((state) => state.auth.supervisor?.id ?? '');
  const [closeSession, closing] = useCloseSessionMutation();
  const [reopenSession] = useReopenSessionMutation();
  const { screenLeft } = useCaptureEvents();
  const unrecordedNames = useUnrecordedNames();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const isOpen = session.status === 'open';
  const canReopen = canReopenSession(session, supervisorId, system.getTime());

  const changeStatus = (mutate: typeof closeSession, title: string) =>
    save(async () => {
      setIsDialogVisible(false);
      // Capture is below this screen, where it would block the navigation with an unseen question.
      screenLeft();
      await mutate(session.id).unwrap();
      navigation.dispatch(StackActions.popToTop());
      showToast({ tone: 'success', title });
    });

  return (
    <>
      {!isOpen && !canReopen && (
        <Notice
          tone="info"
          icon="lock-closed-outline"
          title={t('session.closed')}
          message={t('session.closedMessage')}
        />
      )}
      <View className="flex-row gap-2">
        {totals.entryCount > 0 && (
          <Button
            label={t('move.action')}
            variant="muted"
            className="flex-1"
            onPress={() => navigation.navigate('MoveEntries', { sessionId: session.id })}
          />
        )}
        {isOpen && (
          <Button
            label={t('session.close')}
            variant="secondary"
            className="flex-1"
            isLoading={closing.isLoading}
            onPress={() => setIsDialogVisible(true)}
          />
        )}
        {canReopen && (
          <Button
            label={t('session.reopen')}
            className="flex-1"
            onPress={() => changeStatus(reopenSession, t('session.reopened'))}
          />
        )}
      </View>
      <ConfirmDialog
        isVisible={isDialogVisible}
        tone="success"
        icon="flag-outline"
        title={t('session.closeTitle')}
        message={t('session.closeMessage', { summary: formatTotals(totals, session.unit) })}
        confirmLabel={t('session.confirmClose')}
        onConfirm={() => changeStatus(closeSession, t('session.closed'))}
        onCancel={() => setIsDialogVisible(false)}
      >
        {unrecordedNames !== '' && (
          <Notice tone="warning" title={t('capture:discard.message', { names: unrecordedNames })} />
        )}
      </ConfirmDialog>
    </>
  );
}
