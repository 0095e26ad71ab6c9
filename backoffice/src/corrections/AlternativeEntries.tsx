import { Anchor, Group, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { Person } from '../common/Person';
import { useFormat } from '../common/useFormat';
import { useUrlParameters } from '../common/useUrlParameters';
import { formatEntryQuantity } from '../reports/entry-format';
import { isCounted } from './selection';

/** The entry that this one replaced, or those that replaced it. */
export function AlternativeEntries({ detail }: { detail: Schemas['EntryDetail'] }): ReactNode {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const [, updateParameters] = useUrlParameters();
  const { alternativeEntries } = detail;
  if (alternativeEntries.length === 0) return null;
  return (
    <Stack gap="xs">
      <Title order={3}>
        {t(alternativeEntries.some(isCounted) ? 'entry.countedInstead' : 'entry.notCounted')}
      </Title>
      {alternativeEntries.map((entry) => (
        <Anchor
          key={entry.id}
          component="button"
          c="inherit"
          fw="inherit"
          ta="left"
          onClick={() => updateParameters({ entryId: entry.id })}
        >
          <Group justify="space-between" wrap="nowrap">
            <Person
              name={entry.workerName}
              caption={[format.date(entry.date), entry.taskName, entry.fieldName].join(' · ')}
            />
            <Text size="sm" fw={600} td={isCounted(entry) ? undefined : 'line-through'} flex="none">
              {formatEntryQuantity(format, entry)}
            </Text>
          </Group>
        </Anchor>
      ))}
    </Stack>
  );
}
