import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { syncNow } from '../../store/sync-thunks';
import { Button } from '../common/Button';
import { showToast } from '../common/toast';

export function SyncNowButton(): ReactNode {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);

  const runSync = async () => {
    await dispatch(syncNow());
    if (store.getState().sync.errorCode === null) return;
    showToast({ tone: 'warning', title: t('failed.title'), message: t('failed.message') });
  };

  return (
    <Button
      label={isSyncing ? t('syncing') : t('syncNow')}
      icon="sync-outline"
      isLoading={isSyncing}
      onPress={runSync}
    />
  );
}
