import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { Animation } from '../common/Animation';
import { StateView } from '../common/StateView';
import { useSyncSummary } from './useSyncSummary';

export function SyncHeadline(): ReactNode {
  const { t } = useTranslation('sync');
  const { isConnected, lastSyncAt } = useAppSelector((state) => state.sync);
  const { pendingEntryCount, pendingCount, refusedCount } = useSyncSummary();
  const waitingIcon = isConnected ? 'cloud-upload-outline' : 'cloud-offline-outline';

  function getHeadline(): ComponentProps<typeof StateView> {
    if (pendingCount > 0) {
      const title =
        pendingEntryCount > 0
          ? t('pending.entries', { count: pendingEntryCount })
          : t('pending.changes', { count: pendingCount });
      const message = t(isConnected ? 'pending.online' : 'pending.offline');
      return { icon: waitingIcon, tone: 'warning', title, message };
    }
    if (refusedCount > 0) {
      const title = t('refused.title', { count: refusedCount });
      return { icon: 'alert', tone: 'danger', title, message: t('refused.message') };
    }
    if (lastSyncAt === null) {
      return {
        icon: waitingIcon,
        tone: 'warning',
        title: t('never.title'),
        message: t('never.message'),
      };
    }
    return {
      image: <Animation name="success" size={96} />,
      title: t('done.title'),
      message: t('done.message'),
    };
  }

  return (
    <View aria-live="polite">
      <StateView {...getHeadline()} />
    </View>
  );
}
