import { Badge, Box, Group, Pagination, Text, ThemeIcon, Title } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { Card } from '../common/Card';
import type { DateRange } from '../common/date-range';
import { QueryState } from '../common/QueryState';
import { useFormat } from '../common/useFormat';
import { AcceptButton } from './AcceptButton';
import { ExceptionRow } from './ExceptionRow';
import { ICON_BY_KIND } from './kinds';

const PAGE_SIZE = 8;

interface ExceptionCardProps {
  count: Schemas['ExceptionCount'];
  dates: DateRange;
  accepted: boolean;
}

function CardHeader({ count, dates, accepted }: ExceptionCardProps): ReactNode {
  const { t } = useTranslation('payrollExceptions');
  const format = useFormat();
  const { kind, openCount, acceptedCount, blocksClosing } = count;
  const Icon = ICON_BY_KIND[kind];
  const openTone = blocksClosing ? 'danger' : 'warning';
  const tone = accepted ? 'success' : openTone;
  return (
    <Group wrap="nowrap" gap="sm" mb="sm">
      <ThemeIcon variant="light" color={tone} size={40} radius="xl">
        <Icon size={20} aria-hidden />
      </ThemeIcon>
      <Box flex={1}>
        <Group gap={8}>
          <Title order={2}>{t(`kinds.${kind}.title`)}</Title>
          <Badge color="neutral">{format.count(accepted ? acceptedCount : openCount)}</Badge>
          {tone === 'danger' && <Badge color="danger">{t('blocksClosing')}</Badge>}
        </Group>
        <Text size="sm" c="dimmed">
          {t(`kinds.${kind}.${accepted ? 'consequence' : 'advice'}`)}
        </Text>
      </Box>
      {!accepted && openCount > 1 && (
        <AcceptButton request={{ ...dates, kind, expectedCount: openCount }} />
      )}
    </Group>
  );
}

/** The open or the accepted exceptions of one kind. */
export function ExceptionCard(props: ExceptionCardProps): ReactNode {
  const { count, dates, accepted } = props;
  const { t } = useTranslation(['payrollExceptions', 'common']);
  const [requestedPage, setRequestedPage] = useState(1);
  const pageCount = Math.ceil((accepted ? count.acceptedCount : count.openCount) / PAGE_SIZE);
  // Fixing the last row of the last page removes that page.
  const page = Math.min(requestedPage, pageCount);
  const paging = { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE };
  const query = api.useQuery(
    'get',
    '/admin/payroll-exceptions',
    { params: { query: { ...dates, ...paging, kind: count.kind, accepted } } },
    { placeholderData: keepPreviousData },
  );
  return (
    <Card aria-label={t(`kinds.${count.kind}.title`)}>
      <CardHeader {...props} />
      <QueryState query={query}>
        {({ items }) => (
          <Box component="ul" m={0} p={0} style={{ listStyle: 'none' }}>
            {items.map((exception) => (
              <ExceptionRow key={exception.key} exception={exception} dates={dates} />
            ))}
          </Box>
        )}
      </QueryState>
      <Pagination
        hideWithOnePage
        size="sm"
        mt="md"
        total={pageCount}
        value={page}
        onChange={setRequestedPage}
        getControlProps={(control) => ({ 'aria-label': t(`common:table.pages.${control}`) })}
      />
    </Card>
  );
}
