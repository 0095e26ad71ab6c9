import { Anchor, Button, Group, Text } from '@mantine/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { fetchClient } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { Person } from '../common/Person';
import { RecordListCard } from '../common/records/RecordListCard';
import { SearchInput } from '../common/records/SearchInput';
import { useListState, type ListState } from '../common/records/useListState';
import { SelectFilter } from '../common/SelectFilter';
import { useFormat } from '../common/useFormat';
import { ChangeList, type AuditRecord } from './ChangeList';
import { getRecordPath, isRecordType, RECORD_TYPES } from './record-types';

function RecordLink({ recordType, recordId, recordName }: AuditRecord): ReactNode {
  const { t } = useTranslation('auditLog');
  if (!isRecordType(recordType)) return recordName;
  return (
    <>
      <Anchor component={Link} to={getRecordPath(recordType, recordId)}>
        {recordName}
      </Anchor>
      <Text size="xs" c="dimmed">
        {t(`recordTypes.${recordType}`)}
      </Text>
    </>
  );
}

function AuditFilters({ list }: { list: ListState }): ReactNode {
  const { t } = useTranslation(['auditLog', 'common']);
  return (
    <Group gap="xs">
      <SearchInput
        label={t('search')}
        value={list.parameters.search ?? ''}
        onChange={(search) => list.update({ search }, { replace: true })}
      />
      <SelectFilter
        label={t('record')}
        options={RECORD_TYPES.map((value) => ({ value, label: t(`recordTypes.${value}`) }))}
        value={list.parameters.recordType}
        onChange={(recordType) => list.update({ recordType })}
      />
      {list.isFiltered && (
        <Button variant="subtle" onClick={list.clearFilters}>
          {t('common:filters.clear')}
        </Button>
      )}
    </Group>
  );
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation('auditLog');
  const format = useFormat();
  const list = useListState('createdAt', ['recordType', 'recordId']);
  const query = useQuery({
    queryKey: ['get', '/admin/audit-log', list.query],
    queryFn: async ({ signal }) =>
      (await fetchClient.GET('/admin/audit-log', { params: { query: list.query }, signal })).data!,
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <AuditFilters list={list} />
      <RecordListCard
        list={list}
        query={query}
        columns={[
          {
            accessor: 'createdAt',
            title: t('when'),
            width: 160,
            noWrap: true,
            render: ({ createdAt }) => format.dateTime(createdAt),
          },
          {
            accessor: 'actorName',
            title: t('who'),
            width: 180,
            render: ({ actorName }) => actorName && <Person name={actorName} />,
          },
          {
            accessor: 'recordName',
            title: t('record'),
            width: 200,
            render: (record) => <RecordLink {...record} />,
          },
          {
            accessor: 'changes',
            title: t('change'),
            render: (record) => <ChangeList record={record} />,
          },
        ]}
        emptyState={
          <EmptyState
            icon={IoDocumentTextOutline}
            title={t('emptyTitle')}
            description={t('emptyDescription')}
          />
        }
      />
    </>
  );
}
