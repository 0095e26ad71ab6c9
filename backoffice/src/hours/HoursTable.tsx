import { Text } from '@mantine/core';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoStopwatchOutline } from 'react-icons/io5';

import { EmptyState } from '../common/EmptyState';
import { Person } from '../common/Person';
import type { RecordList } from '../common/records/record-api';
import { RecordListCard } from '../common/records/RecordListCard';
import type { ListState } from '../common/records/useListState';
import { useAccount } from '../common/useAccount';
import { useFormat } from '../common/useFormat';
import { DayStatusBadge, ShiftTimes } from './DayCells';
import { PAGE_PATH, type WorkedDay } from './worked-day';

interface HoursTableProps {
  list: ListState;
  query: UseQueryResult<RecordList<WorkedDay>, unknown>;
  selectedDays: WorkedDay[];
  onSelectionChange: (days: WorkedDay[]) => void;
}

function sumMealSeconds({ isCorrected, shifts }: WorkedDay): number {
  return isCorrected ? 0 : shifts.reduce((total, shift) => total + shift.mealSeconds, 0);
}

export function HoursTable({
  list,
  query,
  selectedDays,
  onSelectionChange,
}: HoursTableProps): ReactNode {
  const { t } = useTranslation('hours');
  const { usesCrewClock } = useAccount().company;
  const format = useFormat();
  const formatBreak = (seconds: number) => seconds > 0 && format.hours(seconds);
  return (
    <RecordListCard
      list={list}
      query={query}
      pagePath={PAGE_PATH}
      columns={[
        {
          accessor: 'workerName',
          title: t('worker'),
          render: (day) => <Person name={day.workerName} caption={day.employeeCode} />,
        },
        {
          accessor: 'workDate',
          title: t('date'),
          noWrap: true,
          render: (day) => format.day(day.workDate),
        },
        {
          accessor: 'shifts',
          title: t('clocked'),
          noWrap: true,
          render: (day) => <ShiftTimes shifts={day.shifts} />,
        },
        { accessor: 'status', title: t('status'), render: (day) => <DayStatusBadge day={day} /> },
        {
          accessor: 'meal',
          title: t('meal'),
          textAlign: 'right',
          render: (day) => formatBreak(sumMealSeconds(day)),
        },
        {
          accessor: 'restSeconds',
          title: t('rest'),
          textAlign: 'right',
          render: (day) => formatBreak(day.restSeconds),
        },
        {
          accessor: 'paidSeconds',
          title: t('paid'),
          textAlign: 'right',
          render: (day) => (
            <Text span inherit fw={600}>
              {day.isIncomplete && day.paidSeconds === 0 ? '–' : format.hours(day.paidSeconds)}
            </Text>
          ),
        },
      ]}
      selection={{
        selectedRecords: selectedDays,
        onSelectedRecordsChange: onSelectionChange,
        selectionTrigger: 'cell',
        allRecordsSelectionCheckboxProps: { 'aria-label': t('selectPage') },
        getRecordSelectionCheckboxProps: ({ workerName, workDate }) => ({
          'aria-label': t('select', { name: workerName, date: format.day(workDate) }),
        }),
      }}
      emptyState={
        <EmptyState
          icon={IoStopwatchOutline}
          title={t('empty.title')}
          description={t(usesCrewClock ? 'empty.description' : 'empty.turnedOff')}
        />
      }
    />
  );
}
