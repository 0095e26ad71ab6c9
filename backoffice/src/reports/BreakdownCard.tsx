import { Group, Tabs } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../api/client';
import { Card } from '../common/Card';
import { QueryState } from '../common/QueryState';
import { SegmentedPills } from '../common/SegmentedPills';
import { useUrlParameters } from '../common/useUrlParameters';
import { EntryList } from './EntryList';
import {
  ENTRY_KINDS,
  VIEWS,
  type EntryKind,
  type Grouping,
  type ReportFilters,
  type View,
} from './filters';
import { GroupTable } from './GroupTable';
import { countAllEntries, useYieldReport } from './useYieldReport';

interface BreakdownCardProps {
  filters: ReportFilters;
  totals: Schemas['YieldTotals'];
  view: View;
  kind: EntryKind;
}

function GroupList({
  filters,
  grouping,
}: {
  filters: ReportFilters;
  grouping: Grouping;
}): ReactNode {
  return (
    <QueryState query={useYieldReport(filters, grouping)}>
      {(report) => <GroupTable report={report} grouping={grouping} filters={filters} />}
    </QueryState>
  );
}

export function BreakdownCard({ filters, totals, view, kind }: BreakdownCardProps): ReactNode {
  const { t } = useTranslation('reports');
  const [, updateParameters] = useUrlParameters();
  const entryCounts = {
    all: countAllEntries(totals),
    unpriced: totals.unpricedEntryCount,
    voided: totals.voidedEntryCount,
    corrected: undefined,
  };

  return (
    <Card p={12}>
      <Tabs value={view} onChange={(value) => updateParameters({ view: value, kind: null })}>
        <Group justify="space-between" px={8} pb={4} gap="xs">
          <Tabs.List aria-label={t('views.label')}>
            {VIEWS.map((value) => (
              <Tabs.Tab key={value} value={value}>
                {t(`views.${value}`)}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          {view === 'entries' && (
            <SegmentedPills
              label={t('columns.status')}
              options={ENTRY_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
              value={kind}
              onChange={(value) => updateParameters({ kind: value })}
            />
          )}
        </Group>
        <Tabs.Panel value={view} mih={320}>
          {view === 'entries' ? (
            <EntryList
              key={JSON.stringify([filters, kind])}
              filters={filters}
              kind={kind}
              totalCount={entryCounts[kind]}
            />
          ) : (
            <GroupList key={view} filters={filters} grouping={view} />
          )}
        </Tabs.Panel>
      </Tabs>
    </Card>
  );
}
