import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { FarmIllustration } from '../common/FarmIllustration';
import { StateView } from '../common/StateView';
import { SyncNowButton } from '../sync/SyncNowButton';

/** `isDownloaded`: the first sync has finished, but brought no field, task or cost centre. */
export function MissingMasterData({ isDownloaded }: { isDownloaded: boolean }): ReactNode {
  const { t } = useTranslation('sessions');
  const isSyncing = useAppSelector((state) => state.sync.isSyncing);
  const firstSyncTitle = isSyncing ? t('firstSync.downloading') : t('firstSync.title');
  return (
    <StateView
      image={
        <View className="h-40 self-stretch">
          <FarmIllustration />
        </View>
      }
      title={isDownloaded ? t('incompleteSetup.title') : firstSyncTitle}
      message={isDownloaded ? t('incompleteSetup.message') : t('firstSync.message')}
    >
      <SyncNowButton />
    </StateView>
  );
}
