import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import type { DateRange } from '../common/date-range';
import { ReviewBanner } from '../common/records/ReviewBanner';
import { buildPath } from '../common/useUrlParameters';
import type { ExceptionKind } from './kinds';

function useOpenCount(dates: DateRange, kind: ExceptionKind): number {
  const { data } = api.useQuery('get', '/admin/payroll-exceptions', {
    params: { query: { ...dates, kind, limit: 1 } },
  });
  return data?.totalCount ?? 0;
}

/** Announces that phones disagree with the office's corrections. */
export function CorrectionConflictBanner({ dates }: { dates: DateRange }): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const count =
    useOpenCount(dates, 'handEnteredDuplicate') + useOpenCount(dates, 'changedAfterCorrection');
  if (count === 0) return null;
  return (
    <ReviewBanner tone="warning" path={buildPath('/yield/review', { ...dates })}>
      <strong>{t('conflicts.count', { count })}</strong> {t('conflicts.consequence')}
    </ReviewBanner>
  );
}
