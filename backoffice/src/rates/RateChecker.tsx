import { Button, Divider, Stack, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';

import { api } from '../api/client';
import { Banner } from '../common/Banner';
import { QueryState } from '../common/QueryState';
import { DateField } from '../common/records/DateField';
import { NamedRecordSelect } from '../common/records/NamedRecordSelect';
import { StatCard } from '../common/StatCard';
import { useFormat } from '../common/useFormat';
import { RateSummary } from './RateSummary';
import { useRateText, type Rate } from './useRateText';

interface Work {
  taskId: string;
  contractorId: string | null;
  fieldId: string | null;
  date: string;
}

function NoRateBanner({ work: { taskId, date } }: { work: Work }): ReactNode {
  const { t } = useTranslation('rates');
  const { search } = useLocation();
  const action = (
    <Button
      component={Link}
      to={`/rates/new?${new URLSearchParams({ taskId, date })}`}
      state={{ returnPath: `/rates${search}` }}
      size="xs"
    >
      {t('add')}
    </Button>
  );
  return (
    <Banner tone="info" action={action}>
      {t('checker.noRate')}
    </Banner>
  );
}

function ApplicableRates({ work }: { work: Work }): ReactNode {
  const { t } = useTranslation('rates');
  const { getPrice, getScope } = useRateText();
  const query = api.useQuery('get', '/admin/rates/applicable', { params: { query: work } });

  function renderRates([selected, ...overridden]: Rate[]): ReactNode {
    if (!selected) return <NoRateBanner work={work} />;
    return (
      <Stack gap={8} role="status">
        <div>
          <StatCard
            label={t('checker.applies')}
            value={getPrice(selected)}
            caption={getScope(selected)}
            isHighlighted
          />
        </div>
        {overridden.length > 0 && (
          <Text size="sm" c="dimmed" mt="xs">
            {t('checker.overridden')}
          </Text>
        )}
        {overridden.map((rate) => (
          <RateSummary key={rate.id} rate={rate} />
        ))}
      </Stack>
    );
  }

  return <QueryState query={query}>{renderRates}</QueryState>;
}

/** Answers which rate prices a task for a contractor, in a field, on a date. */
export function RateChecker(): ReactNode {
  const { t } = useTranslation(['rates', 'common']);
  const date = useFormat().getToday();
  const { getInputProps, values } = useForm<Omit<Work, 'taskId'> & { taskId: string | null }>({
    initialValues: { taskId: null, contractorId: null, fieldId: null, date },
  });
  const { taskId } = values;
  return (
    <Stack pb="lg">
      <NamedRecordSelect kind="task" data-autofocus {...getInputProps('taskId')} />
      <NamedRecordSelect
        kind="contractor"
        placeholder={t('common:ownWorkers')}
        clearable
        {...getInputProps('contractorId')}
      />
      <NamedRecordSelect
        kind="field"
        placeholder={t('checker.anyField')}
        clearable
        {...getInputProps('fieldId')}
      />
      <DateField label={t('checker.date')} {...getInputProps('date')} />
      <Divider color="var(--color-border)" />
      {taskId ? (
        <ApplicableRates work={{ ...values, taskId }} />
      ) : (
        <Text size="sm" c="dimmed">
          {t('checker.hint')}
        </Text>
      )}
    </Stack>
  );
}
