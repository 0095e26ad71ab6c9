import { Button } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoQrCodeOutline } from 'react-icons/io5';
import { useLocation } from 'react-router';

import { api, type Schemas } from '../api/client';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { notifyError } from '../common/notifications';
import { BatchBanner, PrintPage } from '../common/PrintPage';
import { QueryState } from '../common/QueryState';
import { SegmentedPills } from '../common/SegmentedPills';
import { parseCardSelection, type CardSelection } from './card-selection';
import { CARDS_PER_SHEET, CardSheets, type Paper } from './CardSheets';

// A browser's print preview stalls on many more sheets than these make.
const BATCH_SIZE = 500;

interface CardNoticeProps {
  batch: Schemas['CardBatch'];
  selection: CardSelection;
}

/** Offers to create the missing cards, or explains why there is nothing to print. */
function CardNotice({ batch, selection }: CardNoticeProps): ReactNode {
  const { t } = useTranslation('cards');
  const { totalCount, missingCardCount: count } = batch;
  const { mutate, isPending } = api.useMutation('post', '/admin/cards', { onError: notifyError });
  const createButton = count > 0 && (
    <Button
      size={totalCount > 0 ? 'xs' : undefined}
      loading={isPending}
      onClick={() => mutate({ body: selection })}
    >
      {t('create', { count })}
    </Button>
  );

  if (totalCount === 0)
    return (
      <EmptyState
        icon={IoQrCodeOutline}
        title={count > 0 ? t('missing', { count }) : t('emptyTitle')}
        description={t(count > 0 ? 'missingDescription' : 'emptyDescription')}
      >
        {createButton}
      </EmptyState>
    );
  return (
    count > 0 && (
      <Banner tone="warning" action={createButton}>
        {t('missing', { count })}
      </Banner>
    )
  );
}

export function CardsPage(): ReactNode {
  const { t } = useTranslation('cards');
  const selection = parseCardSelection(useLocation());
  const [paper, setPaper] = useLocalStorage<Paper>({ key: 'cardPaper', defaultValue: 'a4' });
  const [batchNumber, setBatchNumber] = useState(1);
  const query = api.useQuery('post', '/admin/cards/search', {
    params: { query: { limit: BATCH_SIZE, offset: (batchNumber - 1) * BATCH_SIZE } },
    body: selection,
  });
  const workers = query.data?.items ?? [];
  const batchCount = Math.ceil((query.data?.totalCount ?? 0) / BATCH_SIZE);
  const summary = [
    t('cardCount', { count: workers.length }),
    t('sheetCount', { count: Math.ceil(workers.length / CARDS_PER_SHEET) }),
    t('scaleHint'),
  ].join(' · ');

  return (
    <PrintPage
      title={t('title')}
      description={workers.length > 0 && summary}
      backPath="/workers"
      canPrint={workers.length > 0}
      options={
        <SegmentedPills
          label={t('paper')}
          options={[
            { value: 'a4', label: 'A4' },
            { value: 'letter', label: t('letter') },
          ]}
          value={paper}
          onChange={setPaper}
        />
      }
      notices={
        <>
          <QueryState query={query}>
            {(batch) => <CardNotice batch={batch} selection={selection} />}
          </QueryState>
          <BatchBanner total={batchCount} value={batchNumber} onChange={setBatchNumber}>
            {t('batches', { size: BATCH_SIZE, number: batchNumber, total: batchCount })}
          </BatchBanner>
        </>
      }
    >
      <CardSheets workers={workers} paper={paper} />
    </PrintPage>
  );
}
