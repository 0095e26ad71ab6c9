import { Badge } from '@mantine/core';
import type { Tone } from '@yieldband/shared/tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { getDayStatus, type DayStatus } from './worked-day';

const STATUS_TONES: Record<DayStatus, Tone> = {
  corrected: 'info',
  onClock: 'success',
  noClockOut: 'warning',
  noClockIn: 'warning',
};

export function DayStatusBadge({ day }: { day: Schemas['WorkedDay'] }): ReactNode {
  const { t } = useTranslation('hours');
  const status = getDayStatus(day);
  return (
    status && (
      <Badge color={STATUS_TONES[status]} miw="max-content">
        {t(`statuses.${status}`)}
      </Badge>
    )
  );
}

export function ShiftTimes({ shifts }: Pick<Schemas['WorkedDay'], 'shifts'>): ReactNode {
  const format = useFormat();
  const formatEnd = (timestamp: string | null) => (timestamp ? format.time(timestamp) : '…');
  return shifts.map(({ startedAt, endedAt }, index) => (
    <div key={index}>{`${formatEnd(startedAt)} – ${formatEnd(endedAt)}`}</div>
  ));
}
