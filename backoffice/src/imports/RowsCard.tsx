import { Badge, Group, Stack, Tabs, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChangeList } from '../audit-log/ChangeList';
import { Card } from '../common/Card';
import { PagedTable } from '../common/PagedTable';
import { type ListState } from '../common/records/useListState';
import { useFormat } from '../common/useFormat';
import { describeProblem } from './describe-problem';
import {
  OUTCOMES,
  TONE_BY_OUTCOME,
  type ImportDetail,
  type ImportRow,
  type Outcome,
} from './import-api';

const ALL_ROWS = 'all';

function RowDetails({ outcome, changes, problem }: ImportRow): ReactNode {
  const action = outcome === 'new' ? 'created' : 'updated';
  return (
    <Stack gap={2}>
      {outcome !== 'refused' && (
        <ChangeList record={{ recordType: 'worker', action, changes }} hasCreationBadge={false} />
      )}
      {problem && (
        <Text size="sm" c={outcome === 'refused' ? 'danger' : 'warning'}>
          {describeProblem(problem)}
        </Text>
      )}
    </Stack>
  );
}

interface RowsCardProps {
  workerImport: ImportDetail;
  list: ListState;
}

export function RowsCard({ workerImport: { counts, rows }, list }: RowsCardProps): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const tab = (list.parameters.outcome as Outcome | undefined) ?? ALL_ROWS;
  const countByTab = { ...counts, all: OUTCOMES.reduce((sum, key) => sum + counts[key], 0) };
  return (
    <Card p={12}>
      <Tabs
        value={tab}
        onChange={(value) => list.update({ outcome: value === ALL_ROWS ? null : value })}
      >
        <Tabs.List px={8} pb={4}>
          {([ALL_ROWS, ...OUTCOMES] as const).map((value) => (
            <Tabs.Tab key={value} value={value}>
              {t(`tabs.${value}`)} · {format.count(countByTab[value])}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={tab}>
          {countByTab[tab] === 0 ? (
            <Group justify="center" py="xl" c="dimmed" fz="sm">
              {t('rows.none')}
            </Group>
          ) : (
            <PagedTable
              records={rows}
              idAccessor="rowNumber"
              columns={[
                { accessor: 'rowNumber', title: t('rows.number'), width: 70, textAlign: 'right' },
                {
                  accessor: 'fullName',
                  title: t('rows.worker'),
                  width: '26%',
                  cellsStyle: () => ({ fontWeight: 600, overflowWrap: 'anywhere' }),
                },
                {
                  accessor: 'outcome',
                  title: t('rows.outcome'),
                  width: 130,
                  render: ({ outcome }) => (
                    <Badge color={TONE_BY_OUTCOME[outcome]}>{t(`outcomes.${outcome}`)}</Badge>
                  ),
                },
                {
                  accessor: 'changes',
                  title: t('rows.details'),
                  render: (row) => <RowDetails {...row} />,
                },
              ]}
              page={list.page}
              onPageChange={(page) => list.update({ page: String(page) })}
              totalRecords={countByTab[tab]}
            />
          )}
        </Tabs.Panel>
      </Tabs>
    </Card>
  );
}
