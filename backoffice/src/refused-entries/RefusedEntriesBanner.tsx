import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { ReviewBanner } from '../common/records/ReviewBanner';

export function RefusedEntriesBanner(): ReactNode {
  const { t } = useTranslation('refusedEntries');
  const { data } = api.useQuery('get', '/admin/refused-entries', {
    params: { query: { limit: 1 } },
  });
  if (!data?.totalCount) return null;
  return (
    <ReviewBanner tone="danger" path="/refused-entries">
      <strong>{t('count', { count: data.totalCount })}</strong> {t('consequence')}
    </ReviewBanner>
  );
}
