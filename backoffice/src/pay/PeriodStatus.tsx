import { Badge } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../common/useFormat';
import type { PayPeriod } from './pay-api';

const TONE_BY_STATUS = { closed: 'neutral', ended: 'warning', open: 'success' } as const;

export function PeriodStatus({ period }: { period: PayPeriod }): ReactNode {
  const { t } = useTranslation('pay');
  const openStatus = period.dateTo < useFormat().getToday() ? 'ended' : 'open';
  const status = period.closedAt ? 'closed' : openStatus;
  return (
    <Badge color={TONE_BY_STATUS[status]} miw="max-content">
      {t(`status.${status}`)}
    </Badge>
  );
}
