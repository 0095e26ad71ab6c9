import { Anchor, Badge, Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { Schemas } from '../api/client';
import { Card } from '../common/Card';
import { Person } from '../common/Person';
import { RelativeTime } from '../common/RelativeTime';
import { useFormat } from '../common/useFormat';
import { getReportPath } from '../reports/filters';
import classes from './SessionsCard.module.css';

type Session = Schemas['DashboardSession'];

function SessionRow({ session, today }: { session: Session; today: string }): ReactNode {
  const { t } = useTranslation('dashboard');
  const format = useFormat();
  const { date, taskId, fieldId, status, lastContactAt } = session;
  const isFromYesterday = date !== today;
  const openColor = isFromYesterday ? 'warning' : 'success';
  return (
    <Table.Tr>
      <Table.Td>
        <Anchor
          component={Link}
          to={getReportPath({ dateFrom: date, dateTo: date, taskId, fieldId })}
        >
          {session.taskName}
        </Anchor>
        <Text size="xs" c="dimmed">
          {session.fieldName}
        </Text>
      </Table.Td>
      <Table.Td>
        <Person name={session.supervisorName} />
      </Table.Td>
      <Table.Td>
        <Badge color={status === 'open' ? openColor : 'neutral'} miw="max-content">
          {t(isFromYesterday ? 'sessions.fromYesterday' : `sessions.${status}`, {
            time: format.time(session.createdAt),
          })}
        </Badge>
      </Table.Td>
      <Table.Td c="dimmed">{lastContactAt && <RelativeTime timestamp={lastContactAt} />}</Table.Td>
      <Table.Td className={classes.figure}>{format.count(session.workerCount)}</Table.Td>
      <Table.Td className={classes.figure}>{format.count(session.entryCount)}</Table.Td>
      <Table.Td className={classes.figure}>
        <strong>{format.quantity(session.quantity, session.unitDecimals)}</strong>{' '}
        {session.unitName}
      </Table.Td>
    </Table.Tr>
  );
}

export function SessionsCard({
  sessions,
  today,
}: {
  sessions: Session[];
  today: string;
}): ReactNode {
  const { t } = useTranslation(['dashboard', 'access']);
  const openCount = sessions.filter(({ status }) => status === 'open').length;
  return (
    <Card
      title={t('sessions.title')}
      actions={
        <Text size="sm" c="dimmed">
          {t('sessions.openCount', { count: openCount })}
        </Text>
      }
    >
      <Table className={classes.table}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('sessions.work')}</Table.Th>
            <Table.Th>{t('sessions.supervisor')}</Table.Th>
            <Table.Th>{t('sessions.status')}</Table.Th>
            <Table.Th>{t('access:lastContact')}</Table.Th>
            <Table.Th ta="right">{t('sessions.workers')}</Table.Th>
            <Table.Th ta="right">{t('sessions.entries')}</Table.Th>
            <Table.Th ta="right">{t('sessions.yield')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} today={today} />
          ))}
        </Table.Tbody>
      </Table>
    </Card>
  );
}
