import { Box, Button, Group, Modal, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { QueryState } from '../common/QueryState';
import { useFormat } from '../common/useFormat';
import { buildPath } from '../common/useUrlParameters';
import { getReportPath, type EntryFilters, type ReportFilters } from './filters';

function MissingRateCard({ missingRate }: { missingRate: Schemas['MissingRate'] }): ReactNode {
  const { taskId, taskName, entryCount, dateFrom, dateTo, latestValidTo } = missingRate;
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const { pathname, search } = useLocation();
  const contractorNames = missingRate.contractorNames.map((name) => name ?? t('common:ownWorkers'));

  return (
    <Card>
      <Group wrap="nowrap">
        <Box flex={1} miw={0}>
          <Text fw={600}>{taskName}</Text>
          <Text size="sm">
            {t('entryCount', { count: entryCount })} · {format.dateRange(dateFrom, dateTo)}
          </Text>
          <Text size="sm" c="dimmed" lineClamp={2}>
            {missingRate.fieldNames.join(', ')} · {contractorNames.join(', ')}
          </Text>
        </Box>
        <Button
          component={Link}
          to={buildPath('/rates/new', { taskId, date: dateFrom, validTo: latestValidTo })}
          state={{ returnPath: pathname + search }}
        >
          {t('unpriced.addRate')}
        </Button>
      </Group>
    </Card>
  );
}

export function MissingRateList({ filters }: { filters: EntryFilters }): ReactNode {
  const query = api.useQuery('get', '/admin/reports/yield/missing-rates', {
    params: { query: filters },
  });
  return (
    <QueryState query={query}>
      {(missingRates) =>
        missingRates.map((item) => (
          <MissingRateCard key={item.taskId + item.dateFrom} missingRate={item} />
        ))
      }
    </QueryState>
  );
}

interface MissingRateBannerProps {
  filters: ReportFilters;
  unpricedEntryCount: number;
}

export function MissingRateBanner(props: MissingRateBannerProps): ReactNode {
  const { filters, unpricedEntryCount: count } = props;
  const { t } = useTranslation(['reports', 'common']);
  const [isOpen, { open, close }] = useDisclosure();
  if (count === 0) return null;

  const reviewButton = (
    <Button variant="transparent" color="warning" size="compact-sm" fw={700} onClick={open}>
      {t('unpriced.review')}
    </Button>
  );
  return (
    <>
      <Banner tone="warning" action={reviewButton}>
        <strong>{t('unpriced.count', { count })}</strong> {t('unpriced.consequence', { count })}
      </Banner>
      <Modal
        opened={isOpen}
        onClose={close}
        title={t('unpriced.title')}
        size="lg"
        closeButtonProps={{ 'aria-label': t('common:actions.close') }}
      >
        <Stack gap="sm">
          <Text size="sm" c="dimmed">
            {t('unpriced.description')}
          </Text>
          <MissingRateList filters={filters} />
          <Button
            component={Link}
            to={getReportPath({ ...filters, view: 'entries', kind: 'unpriced' })}
            variant="default"
            mr="auto"
            onClick={close}
          >
            {t('unpriced.showEntries')}
          </Button>
        </Stack>
      </Modal>
    </>
  );
}
