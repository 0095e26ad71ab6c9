import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordList } from '../common/records/record-api';
import { ReviewBanner } from '../common/records/ReviewBanner';

export function ProvisionalWorkersBanner(): ReactNode {
  const { t } = useTranslation('workers');
  const { data } = useRecordList('/admin/workers', { provisional: true, active: true, limit: 1 });
  if (!data?.totalCount) return null;
  return (
    <ReviewBanner tone="warning" path="/workers/review">
      <strong>{t('review.count', { count: data.totalCount })}</strong> {t('review.hint')}
    </ReviewBanner>
  );
}
