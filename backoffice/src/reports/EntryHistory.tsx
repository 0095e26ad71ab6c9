import { Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { useFormat } from '../common/useFormat';
import { formatEntryQuantity } from './entry-format';
import { buildHistory, interleaveEvents, type EntryChange } from './entry-history';

export function EntryHistory({ detail }: { detail: Schemas['EntryDetail'] }): ReactNode {
  const { t } = useTranslation('reports');
  const format = useFormat();
  const { entry } = detail;
  const { original, edits } = buildHistory(detail);

  function describeChange({ property, before, after }: EntryChange): string {
    if (property === 'status') return t(after === 'voided' ? 'entry.voided' : 'history.restored');
    const formatValue = (value: string) => {
      if (property === 'quantity') return formatEntryQuantity(format, entry, value);
      return property === 'date' ? format.date(value) : value;
    };
    return t(`history.${property}`, { before: formatValue(before), after: formatValue(after) });
  }

  const quantity = formatEntryQuantity(format, entry, original.quantity);
  const phoneEvents = [
    {
      timestamp: entry.capturedAt,
      lines: [t('history.recorded', { quantity, worker: original.workerName })],
    },
    ...edits.map(({ editedAt, changes }) => ({
      timestamp: editedAt,
      lines: changes.map(describeChange),
    })),
    { timestamp: entry.receivedAt, lines: [t('history.received')] },
  ];
  const officeEvents = detail.corrections.map(
    ({ action, administratorName, reason, createdAt }) => ({
      timestamp: createdAt,
      lines: [t(`history.office.${action}`, { name: administratorName, reason })],
    }),
  );
  const events = entry.isOfficeEntry ? officeEvents : interleaveEvents(phoneEvents, officeEvents);

  return (
    <Timeline active={events.length} color="success" bulletSize={12} lineWidth={2}>
      {events.map(({ timestamp, lines }, index) => (
        <Timeline.Item key={index} mt={index > 0 ? 'sm' : 0}>
          {lines.map((line) => (
            <Text key={line} size="sm" fw={500} lh={1.2} pb={2}>
              {line}
            </Text>
          ))}
          <Text size="xs" c="dimmed">
            {format.dateTime(timestamp)}
          </Text>
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
