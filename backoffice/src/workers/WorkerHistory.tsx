import { SimpleGrid, Spoiler, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, type Schemas } from '../api/client';
import { Card } from '../common/Card';
import { QueryState } from '../common/QueryState';
import { useFormat } from '../common/useFormat';
import { formatUid } from './TagCards';
import type { Worker } from './useWorkerSave';

// Fits two items.
const COLLAPSED_HEIGHT = 96;

interface HistoryItem {
  title: string;
  caption: string;
}

function HistoryTimeline({ items }: { items: HistoryItem[] }): ReactNode {
  const { t } = useTranslation('workers');
  return (
    <Spoiler
      maxHeight={COLLAPSED_HEIGHT}
      showLabel={t('history.showAll')}
      hideLabel={t('history.showLess')}
      fz="sm"
    >
      <Timeline active={0} color="success" bulletSize={12} lineWidth={2} pt={2}>
        {items.map(({ title, caption }, index) => (
          <Timeline.Item key={index} title={title} fz="sm" mt={index > 0 ? 'md' : 0}>
            <Text size="xs" c="dimmed">
              {caption}
            </Text>
          </Timeline.Item>
        ))}
      </Timeline>
    </Spoiler>
  );
}

export function WorkerHistory({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation(['workers', 'common']);
  const format = useFormat();
  const { id } = worker;
  const query = api.useQuery('get', '/admin/workers/{id}/history', { params: { path: { id } } });

  function describeAction(event: Schemas['TagEvent']): string {
    const { kind, workerName, previousWorkerName } = event;
    if (event.workerId === null) return t(`history.${kind}.retired`);
    if (event.workerId !== id) return t(`history.${kind}.movedTo`, { name: workerName });
    if (event.previousWorkerId === null || event.previousWorkerId === id)
      return t(`history.${kind}.linked`);
    return t(`history.${kind}.movedFrom`, { name: previousWorkerName });
  }

  function renderTags({ tags }: Schemas['WorkerHistory']): ReactNode {
    const items = tags.map((event) => ({
      title: describeAction(event),
      caption: [
        format.dateTime(event.linkedAt),
        event.authorName,
        event.kind === 'nfc' && formatUid(event.value),
      ]
        .filter(Boolean)
        .join(' · '),
    }));
    if (items.length > 0) return <HistoryTimeline items={items} />;
    return (
      <Text size="sm" c="dimmed">
        {t('history.noTags')}
      </Text>
    );
  }

  function renderContractors({ contractors }: Schemas['WorkerHistory']): ReactNode {
    const onlyPeriod = { validFrom: null, contractorName: worker.contractorName };
    const items = (contractors.length > 0 ? contractors : [onlyPeriod]).map((period) => ({
      title: period.contractorName ?? t('common:ownWorkers'),
      caption: period.validFrom
        ? t('history.since', { date: format.date(period.validFrom) })
        : t('history.sinceStart'),
    }));
    return <HistoryTimeline items={items} />;
  }

  return (
    <SimpleGrid cols={3}>
      <Card title={t('history.contractors')}>
        <QueryState query={query}>{renderContractors}</QueryState>
      </Card>
      <Card title={t('history.tags')} style={{ gridColumn: 'span 2' }}>
        <QueryState query={query}>{renderTags}</QueryState>
      </Card>
    </SimpleGrid>
  );
}
