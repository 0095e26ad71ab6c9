import { Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { Person } from '../common/Person';
import { QueryState } from '../common/QueryState';
import { FormDrawer } from '../common/records/FormDrawer';
import { useRecord } from '../common/records/record-api';
import { useFormat } from '../common/useFormat';
import { DayStatusBadge } from './DayCells';
import { HoursForm } from './HoursForm';
import type { DayKey } from './worked-day';

function DayHistory({ events, corrections }: Schemas['WorkedDayHistory']): ReactNode {
  const { t } = useTranslation('hours');
  const format = useFormat();
  return (
    <Stack gap={8}>
      {corrections.length > 0 && <Title order={2}>{t('history.corrections')}</Title>}
      {corrections.map(({ paidSeconds, reason, administratorName, createdAt }) => (
        <div key={createdAt}>
          <Text size="sm">
            {`${paidSeconds === null ? t('history.undone') : t('history.set', { hours: format.hours(paidSeconds) })} · ${reason}`}
          </Text>
          <Text size="xs" c="dimmed">{`${administratorName} · ${format.dateTime(createdAt)}`}</Text>
        </div>
      ))}
      <Title order={2} mt="xs">
        {t('history.events')}
      </Title>
      {events.length === 0 && (
        <Text size="sm" c="dimmed">
          {t('history.noEvents')}
        </Text>
      )}
      {events.map(({ id, kind, occurredAt, status, supervisorName }) => (
        <Group key={id} gap="sm" wrap="nowrap" fz="sm">
          <Text inherit fw={600} w={44}>
            {format.time(occurredAt)}
          </Text>
          <Text inherit flex={1} td={status === 'voided' ? 'line-through' : undefined}>
            {t(`events.${kind}`)}
          </Text>
          <Text inherit c="dimmed" ta="right">
            {status === 'voided' ? t('history.voided') : supervisorName}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}

/** Also opens for a date without hours, to which the review list links. */
export function DayDrawer({ day, onClose }: { day: DayKey; onClose: () => void }): ReactNode {
  const { t } = useTranslation('hours');
  const format = useFormat();
  const { workerId, workDate } = day;
  const worker = useRecord('/admin/workers', workerId).data;
  const dayQuery = api.useQuery(
    'get',
    '/admin/hours',
    { params: { query: { workerId, dateFrom: workDate, dateTo: workDate } } },
    // The form starts from the first data that it gets, which must not be outdated.
    { gcTime: 0 },
  );
  const historyQuery = api.useQuery('get', '/admin/hours/history', { params: { query: day } });
  return (
    <FormDrawer title={t('correct')} onClose={onClose}>
      <QueryState query={dayQuery}>
        {({ items: [current] }) => (
          <HoursForm
            days={[day]}
            current={current}
            onSaved={onClose}
            onCancel={onClose}
            header={
              <Group justify="space-between" wrap="nowrap">
                <Person
                  name={worker?.fullName ?? current?.workerName ?? ''}
                  caption={format.date(workDate, { dateStyle: 'full' })}
                />
                {current && <DayStatusBadge day={current} />}
              </Group>
            }
            footer={
              <QueryState query={historyQuery}>
                {(history) => <DayHistory {...history} />}
              </QueryState>
            }
          />
        )}
      </QueryState>
    </FormDrawer>
  );
}
