import { Badge, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoPricetagsOutline } from 'react-icons/io5';

import { EmptyState } from '../common/EmptyState';
import { useRecordList } from '../common/records/record-api';
import { RecordListCard } from '../common/records/RecordListCard';
import { StatusBadge } from '../common/records/StatusBadge';
import type { ListState } from '../common/records/useListState';
import { useFormat } from '../common/useFormat';
import { RateMenu } from './RateMenu';
import { useRateText, type Rate } from './useRateText';

const COLOR_BY_PERIOD = { current: 'success', future: 'info', expired: 'neutral' };

function getPeriod({ validFrom, validTo }: Rate, today: string): keyof typeof COLOR_BY_PERIOD {
  if (validFrom > today) return 'future';
  return validTo !== null && validTo < today ? 'expired' : 'current';
}

function renderName(name: string | null, defaultText: string): ReactNode {
  return (
    name ?? (
      <Text span inherit c="dimmed">
        {defaultText}
      </Text>
    )
  );
}

export function RateTable({ list }: { list: ListState }): ReactNode {
  const { t } = useTranslation(['rates', 'records']);
  const { getPrice, getDates } = useRateText();
  const today = useFormat().getToday();
  const query = useRecordList('/admin/rates', list.query);

  function renderStatus(rate: Rate): ReactNode {
    if (!rate.active) return <StatusBadge active={false} />;
    const period = getPeriod(rate, today);
    return (
      <Badge color={COLOR_BY_PERIOD[period]} miw="max-content">
        {t(`periods.${period}`)}
      </Badge>
    );
  }

  return (
    <RecordListCard
      list={list}
      query={query}
      pagePath="/rates"
      columns={[
        { accessor: 'taskName', title: t('task'), sortable: true },
        {
          accessor: 'contractorName',
          title: t('contractor'),
          sortable: true,
          render: (rate) => renderName(rate.contractorName, t('allWorkers')),
        },
        {
          accessor: 'fieldName',
          title: t('field'),
          sortable: true,
          render: (rate) => renderName(rate.fieldName, t('allFields')),
        },
        { accessor: 'validFrom', title: t('dates'), sortable: true, render: getDates },
        { accessor: 'active', title: t('records:status.label'), render: renderStatus },
        {
          accessor: 'pricePerUnit',
          title: t('price'),
          sortable: true,
          textAlign: 'right',
          noWrap: true,
          render: (rate) => <strong>{getPrice(rate)}</strong>,
        },
      ]}
      renderActions={(rate) => <RateMenu rate={rate} />}
      emptyState={
        <EmptyState
          icon={IoPricetagsOutline}
          title={t('emptyTitle')}
          description={t('emptyDescription')}
        />
      }
    />
  );
}
