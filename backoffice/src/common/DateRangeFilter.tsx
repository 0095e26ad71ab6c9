import { Popover } from '@mantine/core';
import { DatePicker, type DatesRangeValue } from '@mantine/dates';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCalendarOutline } from 'react-icons/io5';

import { addDays, getLastDays, getMonth, type DateRange } from './date-range';
import { FilterPill } from './FilterPill';
import { useFormat } from './useFormat';

interface DateRangeFilterProps {
  value: DateRange;
  onChange: (range: DateRange) => void;
}

function toPickerValue({ dateFrom, dateTo }: DateRange): [string, string] {
  return [dateFrom, dateTo];
}

function DateRangePicker({ value, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const today = useFormat().getToday();
  const presets: [string, DateRange][] = [
    [t('dates.today'), getLastDays(today, 1)],
    [t('dates.yesterday'), getLastDays(addDays(today, -1), 1)],
    [t('dates.lastDays', { count: 7 }), getLastDays(today, 7)],
    [t('dates.lastDays', { count: 14 }), getLastDays(today, 14)],
    [t('dates.thisMonth'), getMonth(today, 0)],
    [t('dates.lastMonth'), getMonth(today, -1)],
    [t('dates.lastDays', { count: 180 }), getLastDays(today, 180)],
  ];

  function submitCompleteRange([dateFrom, dateTo]: DatesRangeValue<string>): void {
    if (dateFrom && dateTo) onChange({ dateFrom, dateTo });
  }

  return (
    <DatePicker
      type="range"
      allowSingleDateInRange
      numberOfColumns={2}
      defaultValue={toPickerValue(value)}
      defaultDate={getMonth(value.dateTo, -1).dateFrom}
      presets={presets.map(([label, range]) => ({ label, value: toPickerValue(range) }))}
      ariaLabels={{ previousMonth: t('dates.previousMonth'), nextMonth: t('dates.nextMonth') }}
      onChange={submitCompleteRange}
    />
  );
}

export function DateRangeFilter({ value, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = useFormat().dateRange(value.dateFrom, value.dateTo);

  function submitRange(range: DateRange): void {
    setIsOpen(false);
    onChange(range);
  }

  return (
    <Popover opened={isOpen} onChange={setIsOpen} position="bottom-start" trapFocus returnFocus>
      <Popover.Target>
        <FilterPill
          label={<IoCalendarOutline size={16} aria-hidden />}
          valueLabel={valueLabel}
          aria-label={`${t('dates.label')} ${valueLabel}`}
          onClick={() => setIsOpen(!isOpen)}
        />
      </Popover.Target>
      <Popover.Dropdown>
        <DateRangePicker value={value} onChange={submitRange} />
      </Popover.Dropdown>
    </Popover>
  );
}
