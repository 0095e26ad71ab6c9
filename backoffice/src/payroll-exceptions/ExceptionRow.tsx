import { Box, Button, Group, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';

import { api } from '../api/client';
import type { DateRange } from '../common/date-range';
import { notifyError } from '../common/notifications';
import { Person } from '../common/Person';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import { EntryList } from '../reports/EntryList';
import { MissingRateList } from '../reports/MissingRateBanner';
import { AcceptButton } from './AcceptButton';
import { describeException } from './describe-exception';
import classes from './ExceptionRow.module.css';
import { getFix, type PayrollException } from './kinds';

function Subject({ exception }: { exception: PayrollException }): ReactNode {
  const { t } = useTranslation('access');
  const format = useFormat();
  const { workerName, supervisorName, taskName, date, deviceShortId: shortId } = exception;
  if (supervisorName)
    return <Person name={supervisorName} caption={t('devices.name', { shortId })} />;
  if (workerName) {
    const caption = [date && format.date(date), taskName].filter(Boolean).join(' · ');
    return <Person name={workerName} caption={caption} />;
  }
  return (
    <Text size="sm" fw={600}>
      {taskName}
    </Text>
  );
}

function Description({ exception }: { exception: PayrollException }): ReactNode {
  const { t } = useTranslation(['payrollExceptions', 'reports']);
  const format = useFormat();
  const { acceptedAt, acceptedBy: name, note } = exception;
  return (
    <div>
      <Text size="sm">{describeException(exception, t, format)}</Text>
      {acceptedAt && (
        <Text size="xs" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
          {t('acceptedBy', { name, dateTime: format.dateTime(acceptedAt) })}
          {note && ` · ${note}`}
        </Text>
      )}
    </div>
  );
}

function ReopenButton({ exception }: { exception: PayrollException }): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const { mutate, isPending } = api.useMutation('post', '/admin/payroll-exceptions/reopen', {
    onError: notifyError,
  });
  const reopen = () => mutate({ body: { keys: [exception.key] } });
  return (
    <Button size="xs" variant="subtle" loading={isPending} onClick={reopen}>
      {t('reopen')}
    </Button>
  );
}

interface ExceptionRowProps {
  exception: PayrollException;
  dates: DateRange;
}

export function ExceptionRow({ exception, dates }: ExceptionRowProps): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const [isExpanded, { toggle }] = useDisclosure();
  const [, updateParameters] = useUrlParameters();
  const { pathname, search } = useLocation();
  const { kind, key, entryId } = exception;
  const fix = getFix(exception, dates);
  const fixProps = { size: 'xs', variant: 'default', children: t(`kinds.${kind}.fix`) };

  return (
    <Box component="li" className={classes.row}>
      <div className={classes.columns}>
        <Subject exception={exception} />
        <Description exception={exception} />
        <Group gap={4} wrap="nowrap" justify="flex-end" miw={220}>
          {fix.type === 'page' && (
            <Button
              component={Link}
              to={fix.path}
              state={{ returnPath: pathname + search }}
              {...fixProps}
            />
          )}
          {fix.type === 'entry' && (
            <Button onClick={() => updateParameters({ entryId })} {...fixProps} />
          )}
          {'filters' in fix && <Button aria-expanded={isExpanded} onClick={toggle} {...fixProps} />}
          {exception.acceptedAt ? (
            <ReopenButton exception={exception} />
          ) : (
            <AcceptButton request={{ ...dates, kind, keys: [key], expectedCount: 1 }} />
          )}
        </Group>
      </div>
      {isExpanded && (
        <Stack gap={0} mt="sm">
          {fix.type === 'entries' && <EntryList filters={fix.filters} kind="all" />}
          {fix.type === 'rates' && <MissingRateList filters={fix.filters} />}
        </Stack>
      )}
    </Box>
  );
}
