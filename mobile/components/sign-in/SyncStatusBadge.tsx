import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../store/hooks';
import { Badge } from '../common/Badge';
import { useSyncSummary } from '../sync/useSyncSummary';

export function SyncStatusBadge(): ReactNode {
  const { t } = useTranslation('signIn');
  const isConnected = useAppSelector((state) => state.sync.isConnected);
  const { pendingCount, refusedCount } = useSyncSummary();
  const count = pendingCount + refusedCount;
  const connectedIcon = count === 0 ? 'cloud-done-outline' : 'cloud-upload-outline';
  return (
    <Badge
      label={`${isConnected ? t('online') : t('offline')} · ${t('pending', { count })}`}
      tone={isConnected && count === 0 ? 'success' : 'warning'}
      icon={isConnected ? connectedIcon : 'cloud-offline-outline'}
      className="mt-1 self-center"
    />
  );
}
