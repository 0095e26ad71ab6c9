import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { Animation } from '../common/Animation';
import { EmptyState } from '../common/EmptyState';
import { IconCircle } from '../common/IconCircle';
import { useSyncSummary } from './useSyncSummary';

const IMAGE_SIZE = 104;

export function SyncHeadline(): ReactNode {
  const { t } = useTranslation('sync');
  const { isConnected, lastSyncAt } = useAppSelector((state) => state.sync);
  const { pendingEntryCount, pendingCount, refusedCount } = useSyncSummary();
  const waitingIcon = isConnected ? 'cloud-upload-outline' : 'cloud-offline-outline';
  const waitingImage = <IconCircle icon={waitingIcon} tone="warning" size={IMAGE_SIZE} />;

  const getContent = () => {
    if (pendingCount > 0) {
      const title =
        pendingEntryCount > 0
          ? t('pending.entries', { count: pendingEntryCount })
          : t('pending.changes', { count: pendingCount });
      return {
        image: waitingImage,
        title,
        message: t(isConnected ? 'pending.online' : 'pending.offline'),
      };
    }
    if (refusedCount > 0) {
      return {
        image: <IconCircle icon="alert" tone="danger" size={IMAGE_SIZE} />,
        title: t('refused.title', { count: refusedCount }),
        message: t('refused.message'),
      };
    }
    if (lastSyncAt === null) {
      return { image: waitingImage, title: t('never.title'), message: t('never.message') };
    }
    return {
      image: <Animation name="success" size={IMAGE_SIZE} />,
      title: t('done.title'),
      message: t('done.message'),
    };
  };

  return (
    <View aria-live="polite">
      <EmptyState {...getContent()} />
    </View>
  );
}
