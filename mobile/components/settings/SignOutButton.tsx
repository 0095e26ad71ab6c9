import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../store/auth-thunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Notice } from '../common/Notice';
import { useSyncSummary } from '../sync/useSyncSummary';

export function SignOutButton(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector((state) => state.sync.isConnected);
  const { pendingCount, refusedCount } = useSyncSummary();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <Button
        label={t('signOut.action')}
        icon="log-out-outline"
        variant="dangerMuted"
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        tone="danger"
        icon="log-out-outline"
        title={t('signOut.title')}
        message={t('signOut.pending', { count: pendingCount + refusedCount })}
        confirmLabel={t('signOut.confirm')}
        onConfirm={() => {
          setIsDialogVisible(false);
          void dispatch(signOut());
        }}
        onCancel={() => setIsDialogVisible(false)}
      >
        {!isConnected && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('signOut.offline.title')}
            message={t('signOut.offline.message')}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
