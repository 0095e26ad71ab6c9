import { useTranslation } from 'react-i18next';

import type { ClockEventGroup } from '../../domain/crew-clock';
import { getLocalDate } from '../../domain/dates';
import { useFormatters } from '../common/useFormatters';

interface ClockLabels {
  /** Names the day of `timestamp` unless it is today. */
  formatClockTime(timestamp: string): string;
  /** "Rosa Quispe" or "6 workers" */
  describeWorkers(group: ClockEventGroup): string;
}

export function useClockLabels(): ClockLabels {
  const { t } = useTranslation();
  const { today, formatTime, formatDayAndTime } = useFormatters();
  return {
    formatClockTime: (timestamp) =>
      getLocalDate(timestamp) === today ? formatTime(timestamp) : formatDayAndTime(timestamp),
    describeWorkers: (group) =>
      group.length === 1 ? group[0].workerName : t('workerCount', { count: group.length }),
  };
}
