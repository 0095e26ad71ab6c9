import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { Banner } from '../common/Banner';
import { notifySuccess } from '../common/notifications';
import { ConfirmDialog } from '../common/records/ConfirmDialog';
import type { Device } from './DeviceStatusBadge';

interface SignOutDialogProps {
  device: Device;
  onClose: () => void;
}

export function SignOutDialog({ device, onClose }: SignOutDialogProps): ReactNode {
  const { t } = useTranslation('access');
  const { id, shortId, supervisorName, pendingCount } = device;
  const signOut = api.useMutation('post', '/admin/devices/{id}/sign-out', {
    onSuccess() {
      notifySuccess(t('signOut.done', { shortId }));
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title={t('signOut.title', { shortId })}
      confirmLabel={t('signOut.confirm')}
      isDestructive
      isPending={signOut.isPending}
      error={signOut.error}
      onConfirm={() => signOut.mutate({ params: { path: { id } } })}
      onCancel={onClose}
    >
      <Text size="sm">{t('signOut.description')}</Text>
      <Text size="sm">{t('signOut.lostPhoneHint', { supervisorName })}</Text>
      {pendingCount !== null && pendingCount > 0 && (
        <Banner tone="warning">{t('signOut.pending', { count: pendingCount })}</Banner>
      )}
    </ConfirmDialog>
  );
}
