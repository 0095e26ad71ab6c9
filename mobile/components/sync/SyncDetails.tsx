import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCountEntriesSyncedTodayQuery } from '../../store/api/sync';
import { useAppSelector } from '../../store/hooks';
import { DetailList } from '../common/DetailList';
import { useFormatters } from '../common/useFormatters';

export function SyncDetails(): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { formatDay, formatDayAndTime } = useFormatters();
  const lastSyncAt = useAppSelector((state) => state.sync.lastSyncAt);
  const { validity, validUntil } = useAppSelector((state) => state.auth);
  const { data: syncedCount = 0 } = useCountEntriesSyncedTodayQuery();
  const isValid = validUntil !== null && validity !== 'expired';
  return (
    <DetailList
      details={[
        {
          label: t('lastSync'),
          value: lastSyncAt ? formatDayAndTime(lastSyncAt) : t('notYet'),
        },
        { label: t('syncedToday'), value: t('common:entryCount', { count: syncedCount }) },
        { label: t('validUntil'), value: isValid ? formatDay(validUntil) : t('expired') },
      ]}
    />
  );
}
