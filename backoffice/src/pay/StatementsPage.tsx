import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useParams } from 'react-router';

import { api } from '../api/client';
import { EmptyState } from '../common/EmptyState';
import { BatchBanner, PrintPage } from '../common/PrintPage';
import { QueryState } from '../common/QueryState';
import { useUrlParameters } from '../common/useUrlParameters';
import { usePayPeriod } from './pay-api';
import { StatementSheet } from './StatementSheet';

// A browser's print preview stalls on many more sheets.
const BATCH_SIZE = 200;

export function StatementsPage(): ReactNode {
  const { t } = useTranslation('pay');
  const { periodId = '' } = useParams();
  const [{ workerId, contractorId }] = useUrlParameters();
  const [batchNumber, setBatchNumber] = useState(1);
  const periodQuery = usePayPeriod(periodId);
  const query = api.useQuery('get', '/admin/pay-periods/{id}/statements', {
    params: {
      path: { id: periodId },
      query: { workerId, contractorId, limit: BATCH_SIZE, offset: (batchNumber - 1) * BATCH_SIZE },
    },
  });
  const period = periodQuery.data;
  const statements = query.data?.items ?? [];
  const batchCount = Math.ceil((query.data?.totalCount ?? 0) / BATCH_SIZE);

  const notices = (
    <QueryState query={period ? query : { ...periodQuery, data: undefined }}>
      {({ totalCount }) =>
        totalCount === 0 ? (
          <EmptyState
            icon={IoDocumentTextOutline}
            title={t('period.emptyTitle')}
            description={t('period.emptyDescription')}
          />
        ) : (
          <BatchBanner total={batchCount} value={batchNumber} onChange={setBatchNumber}>
            {t('statement.batches', { size: BATCH_SIZE, number: batchNumber, total: batchCount })}
          </BatchBanner>
        )
      }
    </QueryState>
  );

  return (
    <PrintPage
      title={t(workerId ? 'statement.title' : 'statement.titleOfAll')}
      description={statements.length > 1 && t('workerCount', { count: statements.length })}
      backPath={`/pay/${periodId}${contractorId ? '?tab=contractors' : ''}`}
      canPrint={Boolean(period) && statements.length > 0}
      notices={notices}
    >
      {period &&
        statements.map((statement) => (
          <StatementSheet key={statement.workerId} statement={statement} period={period} />
        ))}
    </PrintPage>
  );
}
