import { Anchor, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { api } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { Person } from '../common/Person';
import { ListFilters } from '../common/records/ListFilters';
import { RecordListCard } from '../common/records/RecordListCard';
import { useListState, type ListState } from '../common/records/useListState';
import { SelectFilter } from '../common/SelectFilter';
import { useFormat } from '../common/useFormat';
import { ChangeList, type AuditRecord } from './ChangeList';
import { getRecordPath, isRecordType, RECORD_TYPES } from './record-types';

function RecordLink({ recordType, recordId, recordName }: AuditRecord): ReactNode {
  const { t } = useTranslation('auditLog');
  const format = useFormat();
  if (!isRecordType(recordType)) return recordName;
  return (
    <>
      <Anchor component={Link} to={getRecordPath(recordType, recordId)}>
        {/* The log names a wage rule by its first day. */}
        {recordType === 'wageRule' ? format.date(recordName) : recordName}
      </Anchor>
      <Text size="xs" c="dimmed">
        {t(`recordTypes.${recordType}`)}
      </Text>
    </>
  );
}

function AuditFilters({ list }: { list: ListState }): ReactNode {
  const { t } = useTranslation('auditLog');
  return (
    <ListFilters list={list} searchLabel={t('search')} hasStatusFilter={false}>
      <SelectFilter
        label={t('record')}
        options={RECORD_TYPES.map((value) => ({ value, label: t(`recordTypes.${value}`) }))}
        value={list.parameters.recordType}
        onChange={(recordType) => list.update({ recordType })}
      />
    </ListFilters>
  );
}

export function AuditLogPage(): ReactNode {
  const { t } = useTranslation('auditLog');
  const format = useFormat();
  const list = useListState('createdAt', ['recordType', 'recordId']);
  const query = api.useQuery(
    'get',
    '/admin/audit-log',
    { params: { query: list.query } },
    { placeholderData: keepPreviousData },
  );
  return (
    <>
      <PageHeader title={t('title')} description={t('description')} />
      <AuditFilters list={list} />
      <RecordListCard
        list={list}
        query={query}
        columns={[
          {
            accessor: 'when',
            title: t('when'),
            width: '0%',
            noWrap: true,
            render: ({ createdAt }) => format.dateTime(createdAt),
          },
          {
            accessor: 'actorName',
            title: t('who'),
            width: 160,
            render: ({ actorName }) => actorName && <Person name={actorName} />,
          },
          {
            accessor: 'recordName',
            title: t('record'),
            width: '20%',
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
