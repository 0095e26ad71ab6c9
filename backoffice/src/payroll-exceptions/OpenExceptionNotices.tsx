import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '../common/date-range';
import { ReviewBanner } from '../common/records/ReviewBanner';
import { useFormat } from '../common/useFormat';
import { useOpenExceptions } from './useExceptionCounts';

export function OpenExceptionBadge({ dates }: { dates: DateRange }): ReactNode {
  const format = useFormat();
  const { count, isBlocking } = useOpenExceptions(dates);
  if (count === 0) return null;
  return (
    <Badge component="span" size="sm" ml={8} my={-4} color={isBlocking ? 'danger' : 'warning'}>
      {format.count(count)}
    </Badge>
  );
}

interface OpenExceptionBannerProps {
  dates: DateRange;
  path: string;
  onFollow: () => void;
}

export function OpenExceptionBanner({ dates, ...linkProps }: OpenExceptionBannerProps): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const { count, isBlocking } = useOpenExceptions(dates);
  if (count === 0) return null;
  return (
    <ReviewBanner tone={isBlocking ? 'danger' : 'warning'} {...linkProps}>
      <strong>{t('open', { count })}</strong> {isBlocking && t('openBlocking')}
    </ReviewBanner>
  );
}
