import { Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoCheckmarkDoneOutline } from 'react-icons/io5';

import { type Schemas } from '../api/client';
import { Card } from '../common/Card';
import type { DateRange } from '../common/date-range';
import { EmptyState } from '../common/EmptyState';
import { QueryState } from '../common/QueryState';
import { SegmentedPills } from '../common/SegmentedPills';
import { EntryDrawer } from '../reports/EntryDrawer';
import { ExceptionCard } from './ExceptionCard';
import { useExceptionCounts } from './useExceptionCounts';

const STATES = ['open', 'accepted'] as const;

type ExceptionCounts = Schemas['ExceptionCount'][];

function PassedChecks({ counts }: { counts: ExceptionCounts }): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const passed = counts.filter(({ openCount }) => openCount === 0);
  if (passed.length === 0) return null;
  return (
    <Card title={t('passed')}>
      <SimpleGrid cols={{ base: 2, lg: 3 }} verticalSpacing="xs">
        {passed.map(({ kind }) => (
          <Group key={kind} gap={8} wrap="nowrap">
            <IoCheckmarkCircle size={18} color="var(--color-success)" aria-hidden />
            <Text size="sm" c="dimmed" flex={1}>
              {t(`kinds.${kind}.title`)}
            </Text>
          </Group>
        ))}
      </SimpleGrid>
    </Card>
  );
}

function ExceptionCards({
  counts,
  dates,
}: {
  counts: ExceptionCounts;
  dates: DateRange;
}): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const [state, setState] = useState<(typeof STATES)[number]>('open');
  const listedCounts = counts.filter((count) => count[`${state}Count`] > 0);
  const options = STATES.map((value) => ({
    value,
    label: t(`states.${value}`, {
      total: counts.reduce((total, count) => total + count[`${value}Count`], 0),
    }),
  }));
  return (
    <Stack>
      <Group>
        <SegmentedPills label={t('title')} options={options} value={state} onChange={setState} />
      </Group>
      {listedCounts.map((count) => (
        <ExceptionCard
          key={state + count.kind}
          count={count}
          dates={dates}
          accepted={state === 'accepted'}
        />
      ))}
      {listedCounts.length === 0 && (
        <Card>
          <EmptyState
            icon={IoCheckmarkDoneOutline}
            title={t(`empty.${state}.title`)}
            description={t(`empty.${state}.description`)}
          />
        </Card>
      )}
      {state === 'open' && <PassedChecks counts={counts} />}
    </Stack>
  );
}

/** The review list of a pay period, or of any range of work dates. */
export function PayrollExceptionsPanel({ period }: { period: DateRange }): ReactNode {
  const dates = { dateFrom: period.dateFrom, dateTo: period.dateTo };
  const query = useExceptionCounts(dates);
  return (
    <>
      <QueryState query={query}>
        {(counts) => <ExceptionCards counts={counts} dates={dates} />}
      </QueryState>
      <EntryDrawer />
    </>
  );
}
