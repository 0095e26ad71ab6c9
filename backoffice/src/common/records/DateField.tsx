import { DatePickerInput, type DatePickerInputProps } from '@mantine/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';

import { useFormat } from '../useFormat';

/** Picks a YYYY-MM-DD date, and shows its month by name so that it cannot be misread. */
export function DateField(props: DatePickerInputProps): ReactNode {
  const { t } = useTranslation(['common', 'records']);
  const format = useFormat();
  return (
    <DatePickerInput
      highlightToday
      defaultDate={props.value ?? undefined}
      valueFormatter={({ date }) => (typeof date === 'string' ? format.date(date) : '')}
      leftSection={<IoCalendarOutline size={16} aria-hidden />}
      leftSectionPointerEvents="none"
      ariaLabels={{ previousMonth: t('dates.previousMonth'), nextMonth: t('dates.nextMonth') }}
      clearButtonProps={{ 'aria-label': t('records:clear') }}
      {...props}
    />
  );
}
