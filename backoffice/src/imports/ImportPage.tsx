import { Button } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircleOutline, IoPrintOutline } from 'react-icons/io5';
import { Link, useParams } from 'react-router';

import { api, queryClient } from '../api/client';
import { translateError } from '../api/errors';
import { getCardsPath } from '../cards/card-selection';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { PageHeader } from '../common/PageHeader';
import { PAGE_SIZE } from '../common/paging';
import { QueryState } from '../common/QueryState';
import { useListState } from '../common/records/useListState';
import { describeProblem } from './describe-problem';
import { IMPORT_PAGE_PATH, type ImportDetail, type Outcome } from './import-api';
import { ImportProgress } from './ImportProgress';
import { OptionsCard } from './OptionsCard';
import { RowsCard } from './RowsCard';

const POLL_INTERVAL_MS = 400;

function CommittedCard({ id, counts }: ImportDetail): ReactNode {
  const { t } = useTranslation('imports');
  return (
    <Card role="status">
      <EmptyState
        icon={IoCheckmarkCircleOutline}
        title={t('done.title', { count: counts.new + counts.changed })}
        description={t('done.description')}
      >
        <Button component={Link} to="/workers" variant="default">
          {t('done.workers')}
        </Button>
        {counts.new > 0 && (
          <Button
            component={Link}
            to={getCardsPath({ importId: id })}
            variant="gradient"
            leftSection={<IoPrintOutline size={18} aria-hidden />}
          >
            {t('done.print', { count: counts.new })}
          </Button>
        )}
      </EmptyState>
    </Card>
  );
}

/** What to know before deciding: why the file failed, or what an import would leave out. */
function Notices({ status, counts, errors, layout }: ImportDetail): ReactNode {
  const { t } = useTranslation('imports');
  if (status === 'failed')
    return <Banner tone="danger">{errors.map(describeProblem).join(' ')}</Banner>;
  if (status !== 'ready') return null;
  const { sheetNames = [], sheetIndex = 0 } = layout ?? {};
  const showRefusedButton = (
    <Button component={Link} to="?outcome=refused" size="xs">
      {t('notices.showRefused')}
    </Button>
  );
  return (
    <>
      {counts.refused > 0 && (
        <Banner tone="warning" action={showRefusedButton}>
          {t('notices.refused', { count: counts.refused })}
        </Banner>
      )}
      {counts.new + counts.changed + counts.refused === 0 && (
        <Banner tone="success">{t('notices.upToDate')}</Banner>
      )}
      {sheetNames.length > 1 && (
        <Banner tone="info">{t('notices.sheets', { name: sheetNames[sheetIndex] })}</Banner>
      )}
    </>
  );
}

export function ImportPage(): ReactNode {
  const { t } = useTranslation('imports');
  const path = { id: useParams().importId ?? '' };
  const list = useListState('rowNumber');
  const outcome = list.parameters.outcome as Outcome | undefined;
  const query = api.useQuery(
    'get',
    '/admin/imports/workers/{id}',
    { params: { path, query: { outcome, limit: PAGE_SIZE, offset: (list.page - 1) * PAGE_SIZE } } },
    {
      placeholderData: keepPreviousData,
      refetchInterval: ({ state }) => state.data?.status === 'processing' && POLL_INTERVAL_MS,
    },
  );
  const commit = api.useMutation('post', '/admin/imports/workers/{id}/commit', {
    // A refusal may come with a new preview, and a lost answer may hide a commit.
    onError: () => queryClient.invalidateQueries(),
  });
  const { fileName, status, revision, counts } = query.data ?? {};
  const count = counts ? counts.new + counts.changed : 0;

  return (
    <>
      <PageHeader title={t('title')} description={fileName} backPath={IMPORT_PAGE_PATH}>
        <Button component={Link} to={IMPORT_PAGE_PATH} variant="default">
          {t('anotherFile')}
        </Button>
        {status === 'ready' && count > 0 && (
          <Button
            variant="gradient"
            loading={commit.isPending || commit.isSuccess}
            onClick={() => commit.mutate({ params: { path }, body: { revision } })}
          >
            {t('commit', { count })}
          </Button>
        )}
      </PageHeader>
      {commit.error && status === 'ready' && (
        <Banner tone="danger">{translateError(commit.error)}</Banner>
      )}
      {query.error && query.data && <Banner tone="danger">{translateError(query.error)}</Banner>}
      <QueryState query={query}>
        {(workerImport) => (
          <>
            <Notices {...workerImport} />
            {status === 'committed' && <CommittedCard {...workerImport} />}
            {status !== 'committed' && workerImport.layout && (
              <OptionsCard workerImport={workerImport} layout={workerImport.layout} />
            )}
            {status === 'processing' && <ImportProgress readRowCount={workerImport.readRowCount} />}
            {(status === 'ready' || status === 'committed') && (
              <RowsCard workerImport={workerImport} list={list} />
            )}
          </>
        )}
      </QueryState>
    </>
  );
}
