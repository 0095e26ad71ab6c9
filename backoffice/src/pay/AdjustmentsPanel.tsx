import { Group, Pagination, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api } from '../api/client';
import { PAGE_SIZE } from '../common/paging';
import { QueryState } from '../common/QueryState';
import type { PeriodPanelProps } from './pay-api';
import { PayLineTable } from './PayLineTable';

export function AdjustmentsPanel({ period, summary }: PeriodPanelProps): ReactNode {
  const { t } = useTranslation('pay');
  const [requestedPage, setPage] = useState(1);
  const pageCount = Math.ceil(summary.adjustmentCount / PAGE_SIZE);
  const page = Math.min(requestedPage, pageCount);
  const pageQuery = { limit: PAGE_SIZE, offset: (page - 1) * PAGE_SIZE };
  const query = api.useQuery(
    'get',
    '/admin/pay-periods/{id}/adjustments',
    { params: { path: { id: period.id }, query: pageQuery } },
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <QueryState query={query}>
        {({ items }) => <PayLineTable lines={items} showsPayee />}
      </QueryState>
      <Group justify="space-between" p={8} wrap="nowrap">
        <Text size="xs" c="dimmed">
          {t('adjustments.hint')}
        </Text>
        <Pagination
          total={pageCount}
          value={page}
          onChange={setPage}
          withControls={false}
          hideWithOnePage
          flex="none"
        />
      </Group>
    </>
  );
}
